import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useUpdateAccount } from '@features/account';
import { Avatar } from '@shared/components/Avatar';
import { Introduction } from '@shared/components/Introduction';
import { ListGroup } from '@shared/components/ListGroup';
import { Screen } from '@shared/components/Screen';
import { ScrollContent } from '@shared/components/ScrollContent';
import { SubmitButton } from '@shared/components/SubmitButton';
import { TextButton } from '@shared/components/TextButton';
import { IconTile } from '@shared/components/Tile';
import { Wordmark } from '@shared/components/Wordmark';
import { useSubmitForm } from '@shared/hooks/useSubmitForm';
import { useLocale } from '@shared/i18n/languages';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useSession } from '@shared/session/SessionContext';
import { getIdentityColor } from '@shared/theme/identity';
import { LanguageRow } from '../../components/LanguageRow';
import { UsernameField } from '../../components/UsernameField';
import { createUsernameSchema, normalizeUsername, usernameErrorFields } from '../../input';

export function AccountSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const accountId = useStore(session.store, state => state.credentials?.account.id ?? '');
  const [locale, setLocale] = useLocale();
  const updateAccount = useUpdateAccount();
  const form = useSubmitForm({
    schema: createUsernameSchema(t),
    defaultValues: { username: '' },
    errorFields: usernameErrorFields,
    onSubmit: ({ username }) => updateAccount({ username, locale }),
  });
  const username = normalizeUsername(useWatch({ control: form.control, name: 'username' }));

  return (
    <Screen surface="backdrop">
      <View className="flex-row items-center justify-between px-5">
        <Wordmark />
        <TextButton label={t('profile.signOut')} onPress={() => void session.signOut()} />
      </View>
      <ScrollContent>
        <Introduction
          illustration={
            username === '' ? (
              <IconTile icon="account" color={getIdentityColor(accountId)} size={60} />
            ) : (
              <Avatar id={accountId} name={username} size={60} />
            )
          }
          title={t('accountSetup.title')}
        >
          {t('accountSetup.description')}
        </Introduction>
        <UsernameField autoFocus form={form} />
        <ListGroup isNested>
          <LanguageRow onSelect={setLocale} />
        </ListGroup>
        <SubmitButton form={form} label={t('accountSetup.submit')} />
      </ScrollContent>
    </Screen>
  );
}
