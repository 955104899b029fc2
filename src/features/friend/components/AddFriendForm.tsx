import type { ReactElement } from 'react';
import { View } from 'react-native';
import { z } from 'zod';
import { Button } from '@shared/components/Button';
import { ErrorText } from '@shared/components/ErrorText';
import { TextField } from '@shared/components/TextField';
import { useToast } from '@shared/components/Toast';
import { useSubmitForm } from '@shared/hooks/useSubmitForm';
import { useTranslation } from '@shared/i18n/useTranslation';
import { normalizeIdentifier } from '@shared/utils/text';
import { useRelationshipActions } from '../hooks/useRelationships';

export function AddFriendForm({ onSent }: { onSent: () => void }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { addFriend } = useRelationshipActions();
  const form = useSubmitForm({
    schema: z.object({
      username: z.string().overwrite(normalizeIdentifier).min(1, t('friends.usernameRequired')),
    }),
    defaultValues: { username: '' },
    errorFields: { user_not_found: 'username', user_unavailable: 'username' },
    onSubmit: async ({ username }): Promise<void> => {
      await addFriend({ username });
      showToast(t('friends.requestSent'));
      clearUsername();
      onSent();
    },
  });

  function clearUsername(): void {
    form.setValue('username', '');
  }

  return (
    <>
      <View className="flex-row items-start gap-2">
        <View className="flex-1">
          <TextField
            control={form.control}
            name="username"
            label={t('friends.addByUsername')}
            isLabelInline
            icon="at"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={form.submit}
          />
        </View>
        <Button
          icon="account-plus"
          label={t('friends.add')}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      </View>
      {form.formError !== undefined && <ErrorText>{form.formError}</ErrorText>}
    </>
  );
}
