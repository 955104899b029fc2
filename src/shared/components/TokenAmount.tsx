import type { ReactElement } from 'react';
import { View } from 'react-native';
import Token from '@shared/assets/token.svg';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { ColorToken } from '@shared/theme/tokens';
import { Text } from './Text';

export function TokenAmount({
  amount,
  color = 'currency',
}: {
  amount: number;
  color?: ColorToken;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      aria-label={t('tokens.amount', { count: amount })}
      className="flex-row items-center gap-1"
    >
      <Token width={16} height={16} />
      <Text variant="buttonCompact" color={color}>
        {t('common.number', { value: amount })}
      </Text>
    </View>
  );
}
