import { showToast } from '@/components/toast';

export function showRefusalToast(message: string): void {
  showToast({ icon: 'alert-circle-outline', message });
}
