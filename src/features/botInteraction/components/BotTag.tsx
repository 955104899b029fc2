import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@shared/components/Text';
import { useTranslation } from '@shared/i18n/useTranslation';

export function BotTag(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="self-center rounded-[6px] bg-primaryContainer px-1.5 py-px">
      <Text variant="caption" color="primary">
        {t('botInteraction.tag')}
      </Text>
    </View>
  );
}
