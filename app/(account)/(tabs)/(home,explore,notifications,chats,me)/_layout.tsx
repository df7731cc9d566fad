export { TabStack as default } from '@/features/shell/TabStack';

// Each tab's first screen stays below a screen that a link opens at launch.
export const unstable_settings = {
  home: { anchor: 'index' },
  explore: { anchor: 'explore' },
  notifications: { anchor: 'notifications' },
  chats: { anchor: 'chats' },
  me: { anchor: 'me' },
};
