import type { ReactElement } from 'react';
import { View } from 'react-native';
import Token from '@shared/assets/token.svg';
import { Gradient } from '@shared/components/Gradient';
import { Icon } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';
import { gradients } from '@shared/theme/tokens';

export function BalanceCard({ balance }: { balance: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <View className="items-start gap-1 overflow-hidden rounded-cardLarge p-4">
      <Gradient colors={gradients.balance} angle={120} />
      <View
        aria-hidden
        className="absolute -end-2 top-0 h-40 w-40 items-center justify-center rounded-pill bg-text/10"
      >
        <View className="absolute bottom-10 start-3 -rotate-12">
          <Token width={42} height={42} />
        </View>
        <View className="-mt-3 rotate-12">
          <Token width={80} height={80} />
        </View>
        <View className="absolute bottom-8 end-6 rotate-12">
          <Token width={34} height={34} />
        </View>
        <View className="absolute start-6 top-7">
          <Icon name="star-four-points" size={16} color="currency" />
        </View>
      </View>
      <Text variant="labelSmall">{t('tokens.balance')}</Text>
      <Text testID="token-balance" variant="display">
        {t('common.number', { value: balance })}
      </Text>
      <Touchable
        onPress={() => navigation.navigate('Shop')}
        className="mt-1 min-h-touch flex-row items-center gap-2 rounded-pill bg-surface0/50 px-4"
      >
        <Icon name="storefront" size={20} color="text" />
        <Text variant="buttonCompact">{t('shop.open')}</Text>
      </Touchable>
    </View>
  );
}
