export { RequestsScreen as default } from '@/features/chat/list/RequestsScreen';
