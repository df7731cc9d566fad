export { CatchUpScreen as default } from '@/features/feed/catchUp/CatchUpScreen';
