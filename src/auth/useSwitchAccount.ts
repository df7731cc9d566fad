import { useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';

import { activateAccount } from './accounts';

/** Returns a function that opens Home as `did` and discards the previous account's screens. */
export function useSwitchAccount(): (did: string) => void {
  const navigation = useNavigation();

  return (did) => {
    activateAccount(did);
    // The action bubbles up to the root stack, the only navigator with this route.
    navigation.dispatch(CommonActions.reset({ routes: [{ name: '(account)' }] }));
  };
}
