export { ShareScreen as default } from '@/features/composer/share/ShareScreen';
