import type { RestrictionType } from '@/api/generated/types.gen';
import type { IconName } from '@/components/Icon';

interface RestrictionText {
  icon: IconName;
  title: string;
  applyLabel: string;
  removeLabel: string;
  empty: { title: string; message: string };
}

export const RESTRICTION_TEXTS: Record<RestrictionType, RestrictionText> = {
  mute: {
    icon: 'volume-mute-outline',
    title: 'Muted accounts',
    applyLabel: 'Mute',
    removeLabel: 'Unmute',
    empty: {
      title: 'No muted accounts',
      message: "Mute someone from their profile to stop seeing their posts. They aren't told.",
    },
  },
  'repost-mute': {
    icon: 'repeat',
    title: 'Repost-muted accounts',
    applyLabel: 'Mute',
    removeLabel: 'Unmute',
    empty: {
      title: 'No muted reposts',
      message: 'Choose "Mute reposts" on a profile to see only that person\'s own posts.',
    },
  },
  block: {
    icon: 'ban-outline',
    title: 'Blocked accounts',
    applyLabel: 'Block',
    removeLabel: 'Unblock',
    empty: {
      title: 'No blocked accounts',
      message: "Block someone from their profile, and you won't see or hear from each other.",
    },
  },
};
