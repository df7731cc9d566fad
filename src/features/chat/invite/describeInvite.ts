import type { Invite } from '@/api/generated/types.gen';

export const INVALID_INVITE_TEXT = 'This invite is no longer valid.';

export function describeInvite(invite: Invite): string {
  return invite.state === 'invalid' ? INVALID_INVITE_TEXT : `Invite to ${invite.name}`;
}
