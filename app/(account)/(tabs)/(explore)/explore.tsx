export { ExploreScreen as default } from '@/features/search/ExploreScreen';
