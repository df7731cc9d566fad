export { ManageFeedsScreen as default } from '@/features/feed/pinned/ManageFeedsScreen';
