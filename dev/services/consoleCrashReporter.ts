import type { CrashReporter } from '@/services/crashReporter';

export const consoleCrashReporter: CrashReporter = {
  reportError: (error) => console.error('Crash report:', error),
};
