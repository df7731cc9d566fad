export { TimelineScreen as default } from '@/features/settings/TimelineScreen';
