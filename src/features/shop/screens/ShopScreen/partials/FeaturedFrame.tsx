import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCurrentUser } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import Volcano from '@shared/assets/banner-volcano.svg';
import { Text } from '@shared/components/Text';
import { TokenAmount } from '@shared/components/TokenAmount';
import { Touchable } from '@shared/components/Touchable';
import { UserAvatar } from '@shared/components/UserAvatar';
import { applyCosmetic, getCosmeticName } from '../../../cosmetics';

export function FeaturedFrame({
  cosmetic,
  onPress,
}: {
  cosmetic: Schemas['Cosmetic'];
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const user = applyCosmetic(useCurrentUser(), cosmetic);
  return (
    <Touchable
      onPress={onPress}
      className="min-h-[170px] flex-row items-center overflow-hidden rounded-cardLarge ps-4 pe-12"
    >
      <View aria-hidden className="absolute inset-0">
        <Volcano width="100%" height="100%" />
      </View>
      <View className="flex-1 items-start gap-1 py-4">
        <Text variant="overline" color="currency">
          {t('shop.featured')}
        </Text>
        <Text variant="headline">{getCosmeticName(t, cosmetic)}</Text>
        <View className="mt-3 min-h-touch flex-row items-center gap-2.5 rounded-pill bg-text px-4">
          <Text variant="buttonCompact" color="onPrimary">
            {t('shop.tryOn')}
          </Text>
          <TokenAmount amount={cosmetic.price} color="onPrimary" />
        </View>
      </View>
      <UserAvatar user={user} size={84} />
    </Touchable>
  );
}
