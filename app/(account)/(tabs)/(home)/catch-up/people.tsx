export { CatchUpPeopleScreen as default } from '@/features/feed/catchUp/CatchUpPeopleScreen';
