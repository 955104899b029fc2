import { useTranslation } from 'react-i18next';
import { type SubmitForm, useSubmitForm } from '@shared/hooks/useSubmitForm';
import { createUsernameSchema, type UsernameValues } from '../input';

export function useUsernameForm(
  username: string,
  onSubmit: (values: UsernameValues) => Promise<void>,
): SubmitForm<UsernameValues> {
  const { t } = useTranslation();
  return useSubmitForm({
    schema: createUsernameSchema(t),
    defaultValues: { username },
    errorFields: { invalid_username: 'username', username_taken: 'username' },
    onSubmit,
  });
}
