export { CustomAccentScreen as default } from '@/features/settings/appearance/CustomAccentScreen';
