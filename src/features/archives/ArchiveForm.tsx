import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { hasErrorCode } from '@/api/ApiError';
import { getErrorMessage } from '@/api/errorMessages';
import type { ArchiveFormat } from '@/api/generated/types.gen';
import { zArchiveFormat } from '@/api/generated/zod.gen';
import { Button } from '@/components/Button';
import { CheckRow } from '@/components/CheckRow';
import { InlineError } from '@/components/InlineError';
import { Text } from '@/components/Text';

import { ARCHIVE_FORMATS } from './archiveFormats';

interface ArchiveFormProps {
  error: Error | null;
  isSubmitting: boolean;
  onSubmit: (format: ArchiveFormat) => void;
}

function describeError(error: Error): string {
  return hasErrorCode(error, 'PAYLOAD_TOO_LARGE')
    ? 'This thread is too tall for one image. Choose Web page.'
    : getErrorMessage(error);
}

export function ArchiveForm({ error, isSubmitting, onSubmit }: ArchiveFormProps): ReactNode {
  const [selectedFormat, setSelectedFormat] = useState<ArchiveFormat>('html');

  return (
    <>
      <Text variant="small" tone="muted" className="px-4 pb-2">
        Anyone with the link can read this copy, without an account, even if the posts are deleted
        later.
      </Text>
      <View role="radiogroup" aria-label="Format">
        {zArchiveFormat.options.map((format) => (
          <CheckRow
            key={format}
            role="radio"
            {...ARCHIVE_FORMATS[format]}
            isChecked={format === selectedFormat}
            disabled={isSubmitting}
            onPress={() => setSelectedFormat(format)}
          />
        ))}
      </View>
      <View className="gap-3 px-4 pt-3">
        {error && <InlineError message={describeError(error)} />}
        <Button
          label="Create archive"
          size="large"
          isLoading={isSubmitting}
          onPress={() => onSubmit(selectedFormat)}
        />
      </View>
    </>
  );
}
