import { useToast } from '@shared/components/Toast';
import { describeError } from '@shared/i18n/describeFailure';
import { useTranslation } from '@shared/i18n/useTranslation';

/** Returns a function that tells the user why an action failed. */
export function useErrorToast(): (error: Error) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  return error => showToast(describeError(t, error), 'error');
}
