import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useToast } from '@shared/components/Toast';
import { describeError } from '@shared/i18n/describeFailure';

/** A write that has no form. Its failure is shown in a toast. */
export function useAction<Input = void>(
  perform: (input: Input) => Promise<unknown>,
): UseMutationResult<unknown, Error, Input> {
  const { t } = useTranslation();
  const showToast = useToast();
  return useMutation({
    mutationFn: input => perform(input),
    onError: error => showToast(describeError(t, error), 'error'),
  });
}
