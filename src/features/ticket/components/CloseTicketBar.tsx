import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useServerCache } from '@features/server';
import { useAccountScope } from '@shared/account/AccountContext';
import { Button } from '@shared/components/Button';
import { ConfirmedAction } from '@shared/components/ConfirmedAction';
import { Icon } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { useToast } from '@shared/components/Toast';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useCloseScreen } from '@shared/navigation/useCloseScreen';

export function CloseTicketBar({
  serverId,
  channelId,
}: {
  serverId: string;
  channelId: string;
}): ReactElement {
  const { t } = useTranslation();
  const { http } = useAccountScope();
  const cache = useServerCache(serverId);
  const closeScreen = useCloseScreen();
  const showToast = useToast();

  async function closeTicket(): Promise<void> {
    await http('delete', '/channels/{channelId}/ticket', { path: { channelId } });
    showToast(t('tickets.closed'));
    closeScreen();
    await cache.refresh();
  }

  return (
    <View className="mx-3 mt-3 flex-row flex-wrap items-center justify-end gap-2.5 rounded-card bg-surface1 py-2 ps-4 pe-2">
      <Icon name="lock" size={18} color="primary" />
      <Text variant="bodySmall" color="textSecondary" className="shrink grow basis-[140px]">
        {t('tickets.privacy')}
      </Text>
      <ConfirmedAction
        icon="ticket-confirmation"
        title={t('tickets.closeTitle')}
        description={t('tickets.closeDescription')}
        confirmLabel={t('common.close')}
        perform={closeTicket}
      >
        {(askConfirmation, isPending) => (
          <Button
            isCompact
            variant="secondary"
            label={t('tickets.close')}
            isLoading={isPending}
            onPress={askConfirmation}
          />
        )}
      </ConfirmedAction>
    </View>
  );
}
