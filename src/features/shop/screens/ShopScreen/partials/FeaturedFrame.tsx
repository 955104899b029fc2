import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCurrentUser } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import Volcano from '@shared/assets/banner-volcano.svg';
import { Text } from '@shared/components/Text';
import { TokenAmount } from '@shared/components/TokenAmount';
import { Touchable } from '@shared/components/Touchable';
import { UserAvatar } from '@shared/components/UserAvatar';
import { useIsLargeText } from '@shared/hooks/useIsLargeText';
import { useTranslation } from '@shared/i18n/useTranslation';
import { applyCosmetic, getCosmeticName } from '../../../cosmetics';

export function FeaturedFrame({
  cosmetic,
  onPress,
}: {
  cosmetic: Schemas['Cosmetic'];
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const user = applyCosmetic(useCurrentUser(), cosmetic);
  return (
    <Touchable
      onPress={onPress}
      className={clsx(
        'min-h-[170px] items-center gap-6 overflow-hidden rounded-cardLarge ps-4',
        isLargeText ? 'flex-col-reverse pe-4 pt-10' : 'flex-row pe-9',
      )}
    >
      <View aria-hidden className="absolute inset-0">
        <Volcano width="100%" height="100%" />
      </View>
      <View className={clsx('gap-1 py-4', isLargeText ? 'items-center' : 'flex-1 items-start')}>
        <Text variant="overline" color="currency">
          {t('shop.featured')}
        </Text>
        <Text variant="headline">{getCosmeticName(t, cosmetic)}</Text>
        <View className="mt-3 min-h-touch max-w-full flex-row flex-wrap content-center items-center justify-center gap-x-2.5 rounded-[22px] bg-text px-4 py-1.5">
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
