import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { limits } from '@shared/api/limits';
import { TextField } from '@shared/components/TextField';
import type { SubmitForm } from '@shared/hooks/useSubmitForm';
import type { UsernameValues } from '../input';

export function UsernameField({ form }: { form: SubmitForm<UsernameValues> }): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      control={form.control}
      name="username"
      label={t('username.label')}
      hint={t('username.hint', { min: limits.usernameMinLength, max: limits.usernameMaxLength })}
      icon="at"
      autoFocus
      autoCapitalize="none"
      autoComplete="username-new"
      autoCorrect={false}
      enterKeyHint="done"
      onSubmitEditing={form.submit}
    />
  );
}
