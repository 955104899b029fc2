import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@shared/api/types';
import { ActivityTile } from '@shared/components/ActivityTile';
import { Button } from '@shared/components/Button';
import { ButtonRow } from '@shared/components/ButtonRow';
import { ConfirmedAction } from '@shared/components/ConfirmedAction';
import { DetailRow } from '@shared/components/DetailRow';
import { ErrorText } from '@shared/components/ErrorText';
import { Icon } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useAccountLink } from '../../../hooks/useAccountLink';

interface ProviderCardProps {
  summary: Schemas['LinkProviderSummary'];
  account: Schemas['LinkedAccount'] | undefined;
}

export function ProviderCard({
  summary: { provider, name },
  account,
}: ProviderCardProps): ReactElement {
  const { t } = useTranslation();
  const { connect, isConnecting, disconnect } = useAccountLink(provider);
  const isActive = account?.isExpired === false;

  return (
    <View role="group" aria-label={name} className="rounded-cardLarge bg-surface1 p-1 pt-2">
      <DetailRow
        leading={<ActivityTile provider={provider} />}
        title={name}
        description={
          account
            ? t('linkedAccounts.linkedAs', { name: account.displayName })
            : t('linkedAccounts.notLinked')
        }
        trailing={isActive && <Icon name="check-circle" color="statusActive" />}
      />
      <View className="gap-3.5 px-3 pb-3 pt-1">
        {account?.isExpired ? (
          <ErrorText>{t('linkedAccounts.expired', { name })}</ErrorText>
        ) : (
          <Text color="textSecondary">
            {account?.activity
              ? t(`activity.summaries.${provider}`, { title: account.activity.title })
              : t(`linkedAccounts.${isActive ? 'idle' : 'benefits'}.${provider}`)}
          </Text>
        )}
        <ButtonRow>
          {account && (
            <ConfirmedAction
              icon="link-variant-off"
              title={t('linkedAccounts.disconnectTitle', { name })}
              description={t(`linkedAccounts.disconnectDescriptions.${provider}`)}
              confirmLabel={t('linkedAccounts.disconnect')}
              perform={disconnect}
            >
              {(askConfirmation, isPending) => (
                <Button
                  isInRow
                  isCompact
                  variant="secondary"
                  label={t('linkedAccounts.disconnect')}
                  isLoading={isPending}
                  onPress={askConfirmation}
                />
              )}
            </ConfirmedAction>
          )}
          {!isActive && (
            <Button
              isInRow
              isCompact
              icon="open-in-new"
              label={t(account ? 'linkedAccounts.reconnect' : 'linkedAccounts.connect')}
              isLoading={isConnecting}
              onPress={connect}
            />
          )}
        </ButtonRow>
      </View>
    </View>
  );
}
