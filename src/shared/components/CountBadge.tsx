import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '@shared/i18n/useTranslation';
import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;

export function CountBadge({ count }: { count: number }): ReactElement | null {
  const { t } = useTranslation();
  if (count === 0) {
    return null;
  }
  return (
    <View className="min-h-5 min-w-5 items-center justify-center rounded-pill bg-dangerFill px-1.5">
      <Text variant="tabLabelActive" color="onDangerFill" maxFontSizeMultiplier={1.3}>
        {t('common.number', { value: Math.min(count, MAX_SHOWN_COUNT) })}
        {count > MAX_SHOWN_COUNT && '+'}
      </Text>
    </View>
  );
}
