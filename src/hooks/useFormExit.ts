import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';

import { confirmAction } from '@/components/dialog';
import { navigateBack } from '@/navigation/navigateBack';

interface FormStatus {
  hasChanges: boolean;
  isSubmitted: boolean;
}

/** Closes a form's screen once it is submitted. Until then, asks before changes are discarded. */
export function useFormExit({ hasChanges, isSubmitted }: FormStatus): void {
  const navigation = useNavigation();

  usePreventRemove(hasChanges && !isSubmitted, async ({ data }) => {
    const shouldDiscard = await confirmAction({
      title: 'Discard changes?',
      message: "What you've entered will be lost.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (shouldDiscard) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (isSubmitted) navigateBack();
  }, [isSubmitted]);
}
