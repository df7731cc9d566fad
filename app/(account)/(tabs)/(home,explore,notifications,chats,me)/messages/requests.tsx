export { ChatRequestsScreen as default } from '@/features/chat/list/ChatRequestsScreen';
