export { PushSettingsScreen as default } from '@/features/notifications/push/PushSettingsScreen';
