import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { getErrorMessage } from '@/api/errorMessages';
import type { ReportReason, ReportSubject } from '@/api/generated/types.gen';
import { zReportReason } from '@/api/generated/zod.gen';
import { createReport } from '@/api/moderation';
import { useAccountScope } from '@/auth/AccountScope';
import { Button } from '@/components/Button';
import { CheckRow } from '@/components/CheckRow';
import { FormField } from '@/components/FormField';
import { FormScrollView } from '@/components/FormScrollView';
import { InlineError } from '@/components/InlineError';
import { Screen } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { StackHeader } from '@/components/StackHeader';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';
import { useFormExit } from '@/hooks/useFormExit';
import { buildLimitedTextSchema } from '@/utils/limitedText';

const MAX_DETAILS_GRAPHEMES = 2000;

const TITLES: Record<ReportSubject['type'], string> = {
  post: 'Report post',
  account: 'Report account',
  conversation: 'Report chat',
  message: 'Report message',
};

const REASON_TEXTS: Record<ReportReason, { label: string; description: string }> = {
  spam: { label: 'Spam', description: 'Unwanted, repeated or automated' },
  harassment: { label: 'Harassment or hate', description: 'Abuse, threats or intolerance' },
  misleading: { label: 'Misleading', description: 'A scam, impersonation or false claim' },
  sexual: { label: 'Unwanted sexual content', description: 'Unlabelled or without consent' },
  violation: {
    label: 'Illegal or dangerous',
    description: 'Breaks the law or puts people at risk',
  },
  other: { label: 'Something else', description: 'Describe it below' },
};

const formSchema = z.object({
  reason: zReportReason,
  details: buildLimitedTextSchema(MAX_DETAILS_GRAPHEMES),
});

export function ReportScreen({ subject }: { subject: ReportSubject }): ReactNode {
  const { api } = useAccountScope();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { details: '' },
  });
  const { value: reason, onChange: setReason } = useController({ control, name: 'reason' }).field;
  const details = useWatch({ control, name: 'details' });
  const { mutate, error, isPending, isSuccess } = useMutation({
    mutationFn: (values: z.infer<typeof formSchema>) => createReport(api, { subject, ...values }),
    onSuccess: () => showToast({ message: 'Report sent. Thank you.' }),
  });
  useFormExit({ hasChanges: details.trim() !== '', isSubmitted: isSuccess });

  const isChatReport = subject.type === 'conversation' || subject.type === 'message';
  return (
    <Screen edges={['top', 'bottom']} header={<StackHeader title={TITLES[subject.type]} isModal />}>
      <FormScrollView>
        <SectionLabel title="What's wrong?" />
        <View role="radiogroup" aria-label="Reason">
          {zReportReason.options.map((option) => (
            <CheckRow
              key={option}
              role="radio"
              isChecked={option === reason}
              onPress={() => setReason(option)}
              {...REASON_TEXTS[option]}
            />
          ))}
        </View>
        <View className="gap-4 p-4">
          <FormField
            control={control}
            name="details"
            label="Details (optional)"
            multiline
            textAlignVertical="top"
            className="min-h-24"
          />
          <Text variant="caption" weight="medium" tone="muted">
            This goes to Bluesky&apos;s moderators. The person you report isn&apos;t told who sent
            it.
            {isChatReport && ' Moderators may read messages in this chat.'}
          </Text>
          {error && <InlineError message={getErrorMessage(error)} />}
          <Button
            size="large"
            label="Send report"
            disabled={!reason}
            isLoading={isPending}
            onPress={() => void handleSubmit((values) => mutate(values))()}
          />
        </View>
      </FormScrollView>
    </Screen>
  );
}
