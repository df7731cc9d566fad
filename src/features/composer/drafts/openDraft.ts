import { router } from 'expo-router';

export function openDraft(draftId: string): void {
  router.navigate({ pathname: '/compose', params: { draftId } });
}
