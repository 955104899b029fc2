import type { ReactElement } from 'react';
import type { Path } from 'react-hook-form';
import { limits } from '@shared/api/limits';
import { TextField } from '@shared/components/TextField';
import type { SubmitForm } from '@shared/hooks/useSubmitForm';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { UsernameValues } from '../input';

interface UsernameFieldProps<Values extends UsernameValues> {
  form: SubmitForm<Values>;
  autoFocus?: boolean;
}

export function UsernameField<Values extends UsernameValues>({
  form,
  autoFocus,
}: UsernameFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      control={form.control}
      name={'username' as Path<Values>}
      label={t('username.label')}
      hint={t('username.hint', { min: limits.usernameMinLength, max: limits.usernameMaxLength })}
      icon="at"
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
      onSubmitEditing={form.submit}
    />
  );
}
