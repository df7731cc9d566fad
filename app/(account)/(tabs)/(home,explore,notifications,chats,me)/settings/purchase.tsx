export { PurchaseScreen as default } from '@/features/settings/purchase/PurchaseScreen';
