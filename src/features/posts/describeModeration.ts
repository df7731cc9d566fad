import type { PostModeration } from '@/api/generated/types.gen';

const REASON_TEXTS: Record<PostModeration['reason'], string> = {
  mutedWord: 'muted word',
  mutedAccount: 'muted account',
  hiddenPost: 'you hid this post',
  label: 'content warning',
};

export function describeModeration({ labelName, reason }: PostModeration): string {
  return labelName ?? REASON_TEXTS[reason];
}

/** "Hidden: muted word". */
export function describeHiddenPost(moderation: PostModeration): string {
  return `Hidden: ${describeModeration(moderation)}`;
}
