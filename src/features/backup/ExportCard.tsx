import type { ReactNode } from 'react';

import { useCurrentAccount } from '@/auth/AccountScope';
import { ActionCard } from '@/components/ActionCard';
import { Button } from '@/components/Button';
import { InlineError } from '@/components/InlineError';
import { ProgressBar } from '@/components/ProgressBar';

import { describeOmissions, describeProgress } from './describeBackup';
import { getExportErrorMessage } from './ExportError';
import { EXPORT_STEPS } from './exportTask';
import type { ExportProgress } from './exportTask';
import { useBackupExport } from './useBackupExport';

function getOverallFraction({ step, completedCount, totalCount }: ExportProgress): number {
  const stepFraction = totalCount > 0 ? completedCount / totalCount : 0;
  return (EXPORT_STEPS.indexOf(step) + stepFraction) / EXPORT_STEPS.length;
}

export function ExportCard(): ReactNode {
  const { hasChatAccess } = useCurrentAccount();
  const { state, startExport, shareBackup } = useBackupExport();

  switch (state.status) {
    case 'idle':
      return (
        <ActionCard
          icon="download-outline"
          title="Keep your own copy"
          message="One ZIP file with your whole account. It opens on any computer, even offline."
        >
          <Button label="Export" size="large" onPress={startExport} />
        </ActionCard>
      );
    case 'running':
      return (
        <ActionCard
          icon="hourglass-outline"
          title="Making your backup"
          message={describeProgress(state.progress)}
        >
          <ProgressBar label="Export progress" fraction={getOverallFraction(state.progress)} />
          <Button label="Cancel" variant="link" onPress={state.cancelExport} />
        </ActionCard>
      );
    case 'completed':
      return (
        <ActionCard icon="checkmark" title="Your backup is ready" message={state.fileName}>
          {describeOmissions(state.backup, hasChatAccess).map((sentence) => (
            <InlineError key={sentence} message={sentence} />
          ))}
          <Button label="Save or share" size="large" onPress={() => shareBackup(state.fileUri)} />
          <Button label="Export again" variant="link" onPress={startExport} />
        </ActionCard>
      );
    case 'failed':
      return (
        <ActionCard
          icon="alert-circle-outline"
          title="Your backup didn't finish"
          message="No file was saved."
        >
          <InlineError message={getExportErrorMessage(state.error)} />
          <Button label="Try again" size="large" onPress={startExport} />
        </ActionCard>
      );
  }
}
