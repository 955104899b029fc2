import { useToast } from '@shared/components/Toast';
import { useCloseScreen } from '@shared/navigation/useCloseScreen';

/** Returns a function that closes the screen and confirms the action with `text`. */
export function useFinishSanction(): (text: string) => void {
  const showToast = useToast();
  const closeScreen = useCloseScreen();
  return text => {
    showToast(text);
    closeScreen();
  };
}
