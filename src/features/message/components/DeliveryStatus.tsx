import type { ReactElement } from 'react';
import { View } from 'react-native';
import { isTransientFailure } from '@shared/api/RequestError';
import { Icon } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { describeFailure } from '@shared/i18n/describeFailure';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { OutboxEntry } from '../services/Outbox';

export function DeliveryStatus({ entry }: { entry: OutboxEntry }): ReactElement {
  const { t } = useTranslation();
  const { failure, operation } = entry;

  if (!failure) {
    return (
      <View className="flex-row items-center gap-1.5 pt-0.5">
        <Icon name="clock-outline" size={14} color="textTertiary" />
        <Text variant="caption" color="textTertiary">
          {t('message.sending')}
        </Text>
      </View>
    );
  }
  return (
    <View role="alert" aria-live="polite" className="flex-row gap-1.5 pb-1.5 pt-1">
      <Icon name="alert-circle" size={17} color="danger" />
      <View className="shrink">
        <Text variant="labelSmall" color="danger">
          {t(`message.failed.${operation.type}`)}
        </Text>
        {!isTransientFailure(failure) && (
          <Text variant="bodySmall" color="danger">
            {describeFailure(t, failure)}
          </Text>
        )}
      </View>
    </View>
  );
}
