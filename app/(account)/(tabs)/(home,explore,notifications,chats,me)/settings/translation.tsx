export { TranslationScreen as default } from '@/features/settings/TranslationScreen';
