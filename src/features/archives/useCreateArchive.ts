import { useMutation } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import { ARCHIVES_QUERY_KEY, createArchive } from '@/api/archives';
import type { ArchiveRequest, ThreadArchive } from '@/api/generated/types.gen';
import { useAccountScope } from '@/auth/AccountScope';
import { showErrorToast, showToast } from '@/components/toast';
import { useServices } from '@/services/DeviceServices';

/** If the user closes the sheet before the response, a toast reports the outcome. */
export function useCreateArchive(): UseMutationResult<ThreadArchive, Error, ArchiveRequest> {
  const { api, queryClient } = useAccountScope();
  const { share } = useServices();
  const navigation = useNavigation();

  function reportSuccess({ url }: ThreadArchive): void {
    const message = 'Your archive is ready.';
    const action = {
      label: 'Share link',
      onPress: () => share.shareUrl(url).catch(showErrorToast),
    };
    if (navigation.isFocused()) AccessibilityInfo.announceForAccessibility(message);
    else showToast({ message, action });
  }

  return useMutation({
    mutationFn: (request) => createArchive(api, request),
    onSuccess: reportSuccess,
    onError: (error) => {
      if (!navigation.isFocused()) showErrorToast(error);
    },
    // A request whose response was lost may have created an archive too.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: ARCHIVES_QUERY_KEY }),
  });
}
