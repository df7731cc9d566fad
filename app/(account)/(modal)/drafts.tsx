export { DraftsScreen as default } from '@/features/composer/drafts/DraftsScreen';
