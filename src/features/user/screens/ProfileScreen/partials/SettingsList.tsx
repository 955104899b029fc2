import type { ReactElement } from 'react';
import {
  DataExportRow,
  DevicesRow,
  DmPolicyRow,
  NotificationsRow,
  SignOutRow,
  useUpdateAccount,
} from '@features/account';
import { LinkedAccountsRow } from '@features/linkedAccount';
import { useCurrentUser } from '@shared/account/AccountContext';
import { ListGroup } from '@shared/components/ListGroup';
import { ListRow } from '@shared/components/ListRow';
import { useAction } from '@shared/hooks/useAction';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';
import { LanguageRow } from '../../../components/LanguageRow';

export function SettingsList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { email, appearance = {} } = useCurrentUser();
  const update = useAction(useUpdateAccount());
  const equippedCount = [appearance.frame, appearance.nameColor, appearance.banner].filter(
    Boolean,
  ).length;

  return (
    <>
      <ListGroup>
        <ListRow
          icon="palette-outline"
          label={t('profile.cosmetics')}
          value={t('profile.equippedCount', { count: equippedCount })}
          onPress={() => navigation.navigate('Shop')}
        />
        <LinkedAccountsRow />
        <NotificationsRow />
        <LanguageRow onSelect={locale => update.mutate({ locale })} />
        <DevicesRow />
        <DmPolicyRow />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="robot-outline"
          label={t('bots.mine')}
          onPress={() => navigation.navigate('MyBots')}
        />
        <ListRow
          icon="flag-outline"
          label={t('report.myReports')}
          onPress={() => navigation.navigate('MyReports')}
        />
      </ListGroup>
      <ListGroup>
        <ListRow icon="email-outline" label={t('profile.email')} value={email} />
        <DataExportRow />
        <SignOutRow />
        <ListRow
          isDestructive
          icon="trash-can-outline"
          label={t('profile.deleteAccount')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
    </>
  );
}
