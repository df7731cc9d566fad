import { useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';

/** Returns a function that opens Home and discards every other screen. */
export function useResetToHome(): () => void {
  const navigation = useNavigation();
  // The action bubbles up to the root stack, the only navigator with this route.
  return () => navigation.dispatch(CommonActions.reset({ routes: [{ name: '(account)' }] }));
}
