export { SuggestedFeedsScreen as default } from '@/features/search/SuggestedFeedsScreen';
