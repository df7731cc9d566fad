export { AccountsSheet as default } from '@/features/accounts/AccountsSheet';
