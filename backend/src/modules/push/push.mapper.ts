import { createHash } from 'node:crypto';

import { splitGraphemes } from 'unicode-segmenter/grapheme';

import type { PushDevice } from './push-devices.js';
import type { PushCategory, PushWebhookPayload } from './push.validation.js';

const APP_URL_SCHEME = 'dogear';
// APNs and FCM accept 4,096 bytes in all.
const MAX_TITLE_BYTES = 800;
const MAX_BODY_BYTES = 1000;

export interface PushAlert {
  /** Identifies the event within the account, such as a record URI or a message id. */
  key: string;
  category: PushCategory;
  title: string;
  body: string;
  /** The app route that a tap opens, with its leading slash. */
  path: string;
  /** ISO time of the event. */
  createdAt: string;
  badgeCount?: number;
}

function truncateText(text: string, maxBytes: number): string {
  let prefix = '';
  let byteCount = 0;
  for (const grapheme of splitGraphemes(text)) {
    byteCount += Buffer.byteLength(grapheme);
    if (byteCount > maxBytes) return `${prefix}…`;
    prefix += grapheme;
  }
  return text;
}

export function mapWebhookPayload(device: PushDevice, alert: PushAlert): PushWebhookPayload {
  const { sessionId, did } = device.account;
  return {
    id: createHash('sha256').update(`${sessionId} ${alert.key}`).digest('base64url'),
    deviceToken: device.deviceToken,
    platform: device.platform,
    category: alert.category,
    title: truncateText(alert.title, MAX_TITLE_BYTES),
    body: truncateText(alert.body, MAX_BODY_BYTES),
    badgeCount: alert.badgeCount,
    accountDid: did,
    deepLink: `${APP_URL_SCHEME}:/${alert.path}`,
  };
}
