import { hasErrorCode } from '@/api/ApiError';
import { showErrorToast, showFailureToast } from '@/components/toast';

/** The network does not say which of the picked people refused. */
export function showMemberErrorToast(error: Error): void {
  if (!hasErrorCode(error, 'RECIPIENT_UNAVAILABLE', 'ACTOR_BLOCKED')) {
    showErrorToast(error);
    return;
  }
  showFailureToast("Someone you picked doesn't accept group invitations from you.");
}
