import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCurrentUser } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { GradientName } from '@shared/components/GradientName';
import { Icon } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { TokenAmount } from '@shared/components/TokenAmount';
import { Touchable } from '@shared/components/Touchable';
import { UserAvatar } from '@shared/components/UserAvatar';
import { UserBanner } from '@shared/components/UserBanner';
import { useIsLargeText } from '@shared/hooks/useIsLargeText';
import { useTranslation } from '@shared/i18n/useTranslation';
import { applyCosmetic, getCosmeticName, isEquipped } from '../../../cosmetics';

interface CosmeticCardProps {
  cosmetic: Schemas['Cosmetic'];
  balance: number;
  onPress: () => void;
}

export function CosmeticCard({ cosmetic, balance, onPress }: CosmeticCardProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const user = useCurrentUser();
  const preview = applyCosmetic(user, cosmetic);
  const isWorn = isEquipped(user, cosmetic);
  const isBanner = cosmetic.type === 'banner';
  const name = getCosmeticName(t, cosmetic);
  const ownership = t(isWorn ? 'shop.equipped' : 'shop.equip');

  return (
    <View className={isBanner || isLargeText ? 'w-1/2 p-1' : 'w-1/3 p-1'}>
      <Touchable
        aria-label={`${name}, ${cosmetic.isOwned ? ownership : t('tokens.amount', { count: cosmetic.price })}`}
        onPress={onPress}
        className={clsx(
          'grow overflow-hidden rounded-card border-2',
          isWorn ? 'border-primary bg-primaryContainer' : 'border-surface1 bg-surface1',
        )}
      >
        {cosmetic.type === 'frame' && (
          <View className="h-[100px] items-center justify-center pt-2">
            <UserAvatar user={preview} size={54} />
          </View>
        )}
        {cosmetic.type === 'nameColor' && (
          <View className="items-center px-2 pt-3">
            <GradientName user={preview} variant="title" />
          </View>
        )}
        {isBanner && (
          <View className="h-[84px]">
            <UserBanner user={preview} />
          </View>
        )}
        <View
          className={clsx(
            'items-center pb-2.5',
            isBanner ? 'flex-row flex-wrap justify-between px-2.5 pt-2.5' : 'gap-0.5 px-0.5 pt-1',
          )}
        >
          <Text variant="labelSmall">{name}</Text>
          <View className="max-w-full flex-row flex-wrap items-center justify-center gap-x-1">
            {cosmetic.isOwned ? (
              <>
                <Icon name={isWorn ? 'check' : 'hanger'} size={16} color="primary" />
                <Text variant="labelSmall" color="primary">
                  {ownership}
                </Text>
              </>
            ) : (
              <>
                <TokenAmount
                  amount={cosmetic.price}
                  color={cosmetic.price > balance ? 'textTertiary' : 'currency'}
                />
                {cosmetic.price > balance && <Icon name="lock" size={14} color="textTertiary" />}
              </>
            )}
          </View>
        </View>
      </Touchable>
    </View>
  );
}
