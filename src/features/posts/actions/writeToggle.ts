import { createBookmark, deleteBookmark } from '@/api/bookmarks';
import type { ApiClient } from '@/api/client';
import type { Post } from '@/api/generated/types.gen';
import { createEngagement, deleteEngagement, setThreadMuted } from '@/api/posts';
import type { AccountScope } from '@/auth/AccountScope';
import { showErrorToast } from '@/components/toast';

import {
  getConfirmedToggle,
  getPendingToggle,
  getSubjectUri,
  setConfirmedToggle,
  setPendingToggle,
} from '../state/toggles';
import type { ToggleName, ToggleValue } from '../state/toggles';

/** Writes the opposite of the current value, and returns the new one. */
async function sendInvertedToggle(
  api: ApiClient,
  post: Post,
  name: ToggleName,
  { isOn: wasOn, recordUri }: ToggleValue,
): Promise<ToggleValue> {
  const isOn = !wasOn;
  if (name === 'threadMute') {
    await setThreadMuted(api, getSubjectUri(post, name), isOn);
    return { isOn };
  }
  if (name === 'save') {
    await (isOn ? createBookmark(api, post) : deleteBookmark(api, post.uri));
    return { isOn };
  }
  if (isOn) return { isOn, ...(await createEngagement(api, name, post)) };

  await deleteEngagement(api, name, post.uri, recordUri);
  return { isOn };
}

/**
 * Shows `isOn` at once on every copy of `post`, and rolls back with a toast if the write fails.
 * One request is in flight at a time; taps during it only change the value to end on.
 */
export async function writeToggle(
  { did, api }: AccountScope,
  post: Post,
  name: ToggleName,
  isOn: boolean,
): Promise<void> {
  const isInFlight = getPendingToggle(did, post, name) !== undefined;
  setPendingToggle(did, post, name, isOn);
  if (isInFlight) return;

  try {
    let value = getConfirmedToggle(did, post, name);
    while (getPendingToggle(did, post, name) === !value.isOn) {
      value = await sendInvertedToggle(api, post, name, value);
      setConfirmedToggle(did, post, name, value);
    }
  } catch (error) {
    showErrorToast(error);
  }
  setPendingToggle(did, post, name, undefined);
}
