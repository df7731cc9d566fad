export { DeleteDataScreen as default } from '@/features/settings/DeleteDataScreen';
