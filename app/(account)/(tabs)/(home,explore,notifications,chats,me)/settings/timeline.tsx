export { TimelineSettingsScreen as default } from '@/features/settings/TimelineSettingsScreen';
