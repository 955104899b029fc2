import { useNavigation } from '@react-navigation/native';

/** Returns a function that closes the screen after a request, unless the user has already left. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
