export { TabStack as default } from '@/features/shell/TabStack';

export const unstable_settings = { anchor: 'index' };
