import { zodResolver } from '@hookform/resolvers/zod';
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import {
  type FailureCode,
  getFailure,
  isTransientFailure,
  RequestError,
} from '@shared/api/RequestError';
import { useDevice } from '@shared/device/DeviceContext';
import { describeFailure } from '@shared/i18n/describeFailure';
import { useTranslation } from '@shared/i18n/useTranslation';

interface SubmitFormOptions<Values extends FieldValues> {
  schema: z.ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  /** The field beside which each backend error is shown. Other errors become `formError`. */
  errorFields?: Partial<Record<FailureCode, FieldPath<Values>>>;
  onSubmit: (values: Values) => Promise<void> | void;
}

export interface SubmitForm<Values extends FieldValues> extends Pick<
  UseFormReturn<Values>,
  'control' | 'setValue'
> {
  submit: () => void;
  isSubmitting: boolean;
  formError: string | undefined;
  /** The last submission failed for a reason that can pass. */
  canRetry: boolean;
}

/** A validated form that keeps its input when the request fails. */
export function useSubmitForm<Values extends FieldValues>({
  schema,
  defaultValues,
  errorFields,
  onSubmit,
}: SubmitFormOptions<Values>): SubmitForm<Values> {
  const { t } = useTranslation();
  const device = useDevice();
  const { control, setValue, setError, handleSubmit, formState } = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues,
  });

  async function submitValues(values: Values): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      if (!(error instanceof RequestError)) {
        device.crashReporter.reportError(error);
      }
      const failure = getFailure(error);
      device.triggerHaptic('error');
      setError(errorFields?.[failure.code] ?? 'root', {
        type: isTransientFailure(failure) ? 'transient' : 'rejected',
        message: describeFailure(t, failure),
      });
    }
  }

  return {
    control,
    setValue,
    submit: () => {
      if (!formState.isSubmitting) {
        void handleSubmit(submitValues)();
      }
    },
    isSubmitting: formState.isSubmitting,
    formError: formState.errors.root?.message,
    canRetry: formState.errors.root?.type === 'transient',
  };
}
