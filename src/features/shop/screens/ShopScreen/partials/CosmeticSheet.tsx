import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCurrentUser } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { Button } from '@shared/components/Button';
import { ErrorText } from '@shared/components/ErrorText';
import { GradientName } from '@shared/components/GradientName';
import { Sheet } from '@shared/components/Sheet';
import { Text } from '@shared/components/Text';
import { useToast } from '@shared/components/Toast';
import { UserAvatar } from '@shared/components/UserAvatar';
import { UserBanner } from '@shared/components/UserBanner';
import { useDevice } from '@shared/device/DeviceContext';
import { describeError } from '@shared/i18n/describeFailure';
import { useTranslation } from '@shared/i18n/useTranslation';
import { applyCosmetic, getCosmeticName, isEquipped } from '../../../cosmetics';
import { useBuyCosmetic, useSetEquipped } from '../../../hooks/useShop';

interface CosmeticSheetProps {
  cosmetic: Schemas['Cosmetic'];
  balance: number;
  onClose: () => void;
}

/** Previews a cosmetic on the user's profile, with its one action. */
export function CosmeticSheet({ cosmetic, balance, onClose }: CosmeticSheetProps): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const device = useDevice();
  const showToast = useToast();
  const purchase = useBuyCosmetic(cosmetic.id);
  const equipping = useSetEquipped(cosmetic.id);
  const preview = applyCosmetic(user, cosmetic);
  const isWorn = isEquipped(user, cosmetic);
  const name = getCosmeticName(t, cosmetic);
  const missingAmount = cosmetic.price - balance;
  const error = purchase.error ?? equipping.error;

  function toggleEquipped(close: () => void): void {
    equipping.mutate(!isWorn, {
      onSuccess: () => {
        showToast(t(isWorn ? 'shop.unequippedToast' : 'shop.equippedToast', { name }));
        close();
      },
    });
  }

  return (
    <Sheet label={name} onClose={onClose}>
      {close => (
        <>
          <Text role="heading" variant="titleLarge" className="px-1">
            {name}
          </Text>
          <View className="mb-1 items-center gap-6 overflow-hidden rounded-cardLarge bg-background px-4 pb-5 pt-20">
            <View className="absolute inset-x-0 top-0 h-32">
              <UserBanner user={preview} />
            </View>
            <UserAvatar user={preview} size={88} />
            <GradientName user={preview} variant="headline" />
          </View>
          {error && <ErrorText>{describeError(t, error)}</ErrorText>}
          {cosmetic.isOwned ? (
            <Button
              variant={isWorn ? 'secondary' : 'primary'}
              label={t(isWorn ? 'shop.unequip' : 'shop.equip')}
              isLoading={equipping.isPending}
              onPress={() => toggleEquipped(close)}
            />
          ) : (
            <Button
              variant="reward"
              label={
                missingAmount > 0
                  ? t('shop.missing', { count: missingAmount })
                  : t('shop.buy', { count: cosmetic.price })
              }
              isDisabled={missingAmount > 0}
              isLoading={purchase.isPending}
              onPress={() =>
                purchase.mutate(undefined, { onSuccess: () => device.triggerHaptic('success') })
              }
            />
          )}
        </>
      )}
    </Sheet>
  );
}
