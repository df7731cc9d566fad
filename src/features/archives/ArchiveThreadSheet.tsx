import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { navigateBack } from '@/navigation/navigateBack';

import { ArchiveForm } from './ArchiveForm';
import { ArchiveResult } from './ArchiveResult';
import { useCreateArchive } from './useCreateArchive';

export function ArchiveThreadSheet({ postUri }: { postUri: string }): ReactNode {
  const { data: archive, error, isPending, mutate } = useCreateArchive();

  return (
    <Sheet title={archive ? 'Your archive is ready' : 'Archive thread'} onClose={navigateBack}>
      {archive ? (
        <ArchiveResult archive={archive} />
      ) : (
        <ArchiveForm
          error={error}
          isSubmitting={isPending}
          onSubmit={(format) => mutate({ rootUri: postUri, format })}
        />
      )}
      <Button
        label="Close"
        variant="plain"
        size="large"
        onPress={navigateBack}
        className="mx-4 mt-1"
      />
    </Sheet>
  );
}
