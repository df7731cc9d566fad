export { TranslationSettingsScreen as default } from '@/features/settings/TranslationSettingsScreen';
