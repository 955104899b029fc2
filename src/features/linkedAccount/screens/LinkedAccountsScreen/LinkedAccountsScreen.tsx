import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useBackendConfig } from '@shared/api/useBackendConfig';
import { Hint } from '@shared/components/Hint';
import { OfflineBanner } from '@shared/components/OfflineBanner';
import { QueryView } from '@shared/components/QueryView';
import { Screen } from '@shared/components/Screen';
import { ScreenHeader } from '@shared/components/ScreenHeader';
import { ScrollContent } from '@shared/components/ScrollContent';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useLinkedAccounts } from '../../hooks/useLinkedAccounts';
import { ProviderCard } from './partials/ProviderCard';

export function LinkedAccountsScreen(): ReactElement {
  const { t } = useTranslation();
  const providers = useBackendConfig()?.linkProviders ?? [];
  return (
    <Screen>
      <ScreenHeader title={t('linkedAccounts.title')} />
      <OfflineBanner />
      <QueryView query={useLinkedAccounts()}>
        {({ items }) => (
          <ScrollContent>
            <View className="gap-2.5">
              {providers.map(summary => (
                <ProviderCard
                  key={summary.provider}
                  summary={summary}
                  account={items.find(({ provider }) => provider === summary.provider)}
                />
              ))}
            </View>
            <Hint icon="eye-outline">{t('linkedAccounts.visibility')}</Hint>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
