import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { getErrorMessage } from '@/api/errorMessages';
import type { MutedWord } from '@/api/generated/types.gen';
import { addMutedWord } from '@/api/moderation';
import { getServerTime } from '@/api/serverClock';
import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { FormScrollView } from '@/components/FormScrollView';
import { Screen } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { SegmentedControl } from '@/components/SegmentedControl';
import { StackHeader } from '@/components/StackHeader';
import { SwitchRow } from '@/components/SwitchRow';
import { useFormExit } from '@/hooks/useFormExit';
import { DAY_MS } from '@/utils/durations';
import { buildLimitedTextSchema } from '@/utils/limitedText';

import { useMutedWordMutation } from './useMutedWordMutation';

const MAX_WORD_GRAPHEMES = 1000;
const FOREVER = 'forever';
const DAY_COUNT_OPTIONS = [
  { value: FOREVER, label: 'Forever' },
  { value: '1', label: '1 day' },
  { value: '7', label: '7 days' },
  { value: '30', label: '30 days' },
];

const formSchema = z.object({
  value: buildLimitedTextSchema(MAX_WORD_GRAPHEMES).regex(
    /[^\s#＃\p{Cf}]/u,
    'Enter a word, phrase or hashtag.',
  ),
  dayCount: z.string(),
  isTagOnly: z.boolean(),
  excludesFollowing: z.boolean(),
});

function buildMutedWord({ dayCount, ...word }: z.infer<typeof formSchema>): MutedWord {
  if (dayCount === FOREVER) return word;
  const expiresAt = new Date(getServerTime() + Number(dayCount) * DAY_MS).toISOString();
  return { ...word, expiresAt };
}

export function MuteWordScreen(): ReactNode {
  const { mutate, isPending, isSuccess } = useMutedWordMutation(addMutedWord);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { value: '', dayCount: FOREVER, isTagOnly: false, excludesFollowing: false },
  });
  const dayCount = useController({ control, name: 'dayCount' }).field;
  const isTagOnly = useController({ control, name: 'isTagOnly' }).field;
  const excludesFollowing = useController({ control, name: 'excludesFollowing' }).field;
  const value = useWatch({ control, name: 'value' });
  useFormExit({ hasChanges: value.trim() !== '', isSubmitted: isSuccess });

  const submitForm = handleSubmit((values) =>
    mutate(buildMutedWord(values), {
      onError: (error) => setError('value', { message: getErrorMessage(error) }),
    }),
  );
  const muteButton = (
    <Button size="small" label="Mute" isLoading={isPending} onPress={() => void submitForm()} />
  );

  return (
    <Screen
      edges={['top', 'bottom']}
      header={<StackHeader title="Mute a word" isModal trailing={muteButton} />}
    >
      <FormScrollView>
        <View className="px-4 pt-4">
          <FormField
            control={control}
            name="value"
            label="Word, phrase or hashtag"
            autoCapitalize="none"
            autoCorrect={false}
            autoFocus
            enterKeyHint="done"
            onSubmitEditing={() => void submitForm()}
          />
        </View>
        <SectionLabel title="Duration" />
        <View className="px-4 pb-3">
          <SegmentedControl
            label="Duration"
            options={DAY_COUNT_OPTIONS}
            value={dayCount.value}
            onChange={dayCount.onChange}
          />
        </View>
        <SwitchRow
          label="Tags only"
          description="Hide a post only if it has this hashtag"
          value={isTagOnly.value}
          onChange={isTagOnly.onChange}
        />
        <SwitchRow
          label="Except people you follow"
          description="Their posts show even with this word"
          value={excludesFollowing.value}
          onChange={excludesFollowing.onChange}
        />
      </FormScrollView>
    </Screen>
  );
}
