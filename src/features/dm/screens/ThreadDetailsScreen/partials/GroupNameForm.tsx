import type { ReactElement } from 'react';
import { z } from 'zod';
import { useThreadActions } from '@features/thread';
import type { Schemas } from '@shared/api/types';
import { FormDiscardGuard } from '@shared/components/DiscardGuard';
import { ErrorText } from '@shared/components/ErrorText';
import { TextButton } from '@shared/components/TextButton';
import { TextField } from '@shared/components/TextField';
import { useToast } from '@shared/components/Toast';
import { useSubmitForm } from '@shared/hooks/useSubmitForm';
import { useTranslation } from '@shared/i18n/useTranslation';

const nameSchema = z.object({ name: z.string() });

export function GroupNameForm({ thread }: { thread: Schemas['DMThread'] }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { renameGroup } = useThreadActions();
  const form = useSubmitForm({
    schema: nameSchema,
    defaultValues: { name: thread.name ?? '' },
    errorFields: { invalid_name: 'name' },
    onSubmit: async ({ name }) => {
      await renameGroup(thread.id, name);
      showToast(t('dm.renamed'));
    },
  });
  return (
    <>
      <TextField
        control={form.control}
        name="name"
        label={t('dm.groupName')}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
        trailing={<TextButton label={t('common.save')} onPress={form.submit} />}
      />
      {form.formError !== undefined && <ErrorText>{form.formError}</ErrorText>}
      <FormDiscardGuard control={form.control} />
    </>
  );
}
