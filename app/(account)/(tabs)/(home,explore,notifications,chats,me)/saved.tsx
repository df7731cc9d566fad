export { SavedPostsScreen as default } from '@/features/saved/SavedPostsScreen';
