import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import type { Schemas } from '@shared/api/types';
import { useBackendConfig } from '@shared/api/useBackendConfig';
import { ListRow } from '@shared/components/ListRow';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';
import { useLinkedAccounts } from '../hooks/useLinkedAccounts';

/** The settings row of linked accounts. It is absent when the backend has no provider. */
export function LinkedAccountsRow(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const accounts = useLinkedAccounts().data?.items;
  if (!useBackendConfig()?.linkProviders?.length) {
    return null;
  }
  return (
    <ListRow
      icon="link-variant"
      label={t('linkedAccounts.title')}
      value={accounts && describeAccounts(t, accounts)}
      onPress={() => navigation.navigate('LinkedAccounts')}
    />
  );
}

function describeAccounts(t: TFunction, accounts: readonly Schemas['LinkedAccount'][]): string {
  if (accounts.some(({ isExpired }) => isExpired)) {
    return t('linkedAccounts.summaries.expired');
  }
  return t(
    `linkedAccounts.summaries.${accounts.length > 1 ? 'both' : (accounts[0]?.provider ?? 'none')}`,
  );
}
