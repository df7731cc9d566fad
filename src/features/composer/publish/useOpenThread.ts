import { router, useNavigation } from 'expo-router';
import { StackActions } from 'expo-router/react-navigation';

import { getThreadRoute } from '@/navigation/routes';

/** Returns a function that closes every modal, such as Drafts, and opens a thread in the tabs. */
export function useOpenThread(): (postUri: string) => void {
  const navigation = useNavigation();

  return (postUri) => {
    navigation.dispatch(({ key }) => ({ ...StackActions.popToTop(), target: key }));
    router.push(getThreadRoute(postUri));
  };
}
