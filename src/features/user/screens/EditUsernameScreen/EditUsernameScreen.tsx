import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '@shared/account/AccountContext';
import { OfflineBanner } from '@shared/components/OfflineBanner';
import { Screen } from '@shared/components/Screen';
import { ScreenHeader } from '@shared/components/ScreenHeader';
import { ScrollContent } from '@shared/components/ScrollContent';
import { SubmitButton } from '@shared/components/SubmitButton';
import { useToast } from '@shared/components/Toast';
import type { ScreenProps } from '@shared/navigation/routes';
import { UsernameField } from '../../components/UsernameField';
import { useUpdateAccount } from '../../hooks/useUpdateAccount';
import { useUsernameForm } from '../../hooks/useUsernameForm';

export function EditUsernameScreen({ navigation }: ScreenProps<'EditUsername'>): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const updateAccount = useUpdateAccount();
  const form = useUsernameForm(useCurrentUser().username, async ({ username }) => {
    await updateAccount({ username });
    showToast(t('username.saved'));
    navigation.popTo('Tabs');
  });

  return (
    <Screen>
      <ScreenHeader title={t('username.change')} />
      <OfflineBanner />
      <ScrollContent>
        <UsernameField form={form} />
        <SubmitButton form={form} label={t('common.save')} />
      </ScrollContent>
    </Screen>
  );
}
