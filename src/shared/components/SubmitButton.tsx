import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import type { SubmitForm } from '@shared/hooks/useSubmitForm';
import { useTranslation } from '@shared/i18n/useTranslation';
import { Button } from './Button';
import { ErrorText } from './ErrorText';

interface SubmitButtonProps {
  form: Omit<SubmitForm<FieldValues>, 'control' | 'setValue'>;
  label: string;
  isDisabled?: boolean;
  isDestructive?: boolean;
}

/** Submits `form`. After a transient failure it shows the reason and becomes Retry. */
export function SubmitButton({
  form,
  label,
  isDisabled,
  isDestructive,
}: SubmitButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2.5">
      {form.formError !== undefined && <ErrorText>{form.formError}</ErrorText>}
      <Button
        label={form.canRetry ? t('common.retry') : label}
        icon={form.canRetry ? 'refresh' : undefined}
        variant={isDestructive ? 'destructive' : 'primary'}
        isLoading={form.isSubmitting}
        isDisabled={isDisabled}
        onPress={form.submit}
      />
    </View>
  );
}
