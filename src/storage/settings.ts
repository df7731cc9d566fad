import { getLocales } from 'expo-localization';
import { z } from 'zod';

import { ACCENT_PRESETS } from '@/theme/palette';

import { buildAccountKey } from './deviceStorage';
import { memoizeByAccount } from './instanceCache';
import { createPersistedStore } from './persistedStore';

export const MIN_TEXT_SCALE = 0.8;
export const MAX_TEXT_SCALE = 1.5;

// `catch` gives the default for a missing or invalid field and leaves the other fields intact.
const settingsSchema = z.object({
  themeMode: z.enum(['light', 'dark', 'system']).catch('system'),
  darkStyle: z.enum(['dim', 'black']).catch('dim'),
  accentHex: z
    .string()
    .regex(/^#[0-9a-f]{6}$/i)
    .catch(ACCENT_PRESETS.Sky),
  textScale: z.number().min(MIN_TEXT_SCALE).max(MAX_TEXT_SCALE).catch(1),
  fullSizeImages: z.boolean().catch(true),
  unifiedReplies: z.boolean().catch(true),
  cloudSync: z.boolean().catch(true),
  pushPrefs: z.record(z.string(), z.boolean()).catch({}),
  translateTo: z.string().catch(() => getLocales()[0].languageCode ?? 'en'),
});

export type Settings = z.infer<typeof settingsSchema>;

export const getSettingsStore = memoizeByAccount((did) =>
  createPersistedStore({
    key: buildAccountKey(did, 'settings'),
    schema: settingsSchema,
    initialState: settingsSchema.parse({}),
  }),
);

export function updateSettings(did: string, changes: Partial<Settings>): void {
  getSettingsStore(did).setState(changes);
}
