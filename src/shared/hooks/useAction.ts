import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useErrorToast } from './useErrorToast';

/** A write that has no form. Its failure is shown in a toast. */
export function useAction<Input = void>(
  perform: (input: Input) => Promise<unknown>,
): UseMutationResult<unknown, Error, Input> {
  return useMutation({
    mutationFn: input => perform(input),
    onError: useErrorToast(),
  });
}
