import type { AccountScope } from '@/auth/AccountScope';
import type { DeviceServices } from '@/services/DeviceServices';

export const EXPORT_STEPS = ['collecting', 'downloading', 'packing'] as const;

export interface ExportProgress {
  step: (typeof EXPORT_STEPS)[number];
  /** Media files while collecting, and bytes while downloading. */
  completedCount: number;
  /** 0 if unknown. */
  totalCount: number;
}

/** What each step of one export needs. */
export interface ExportTask {
  scope: AccountScope;
  services: DeviceServices;
  signal: AbortSignal;
  onProgress: (progress: ExportProgress) => void;
}
