import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { communityLimits } from '@shared/api/limits';
import { Icon } from '@shared/components/Icon';
import { LevelMeter } from '@shared/components/LevelMeter';
import { useToast } from '@shared/components/Toast';
import { Touchable } from '@shared/components/Touchable';
import { useDevice } from '@shared/device/DeviceContext';
import type { PickedImage } from '@shared/device/Pickers';

const MAX_DIMENSION = 1024;

interface ServerIconPickerProps {
  isUploading?: boolean;
  onPick: (image: PickedImage) => void;
  /** The current icon. */
  children: ReactNode;
}

export function ServerIconPicker({
  isUploading = false,
  onPick,
  children,
}: ServerIconPickerProps): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const showToast = useToast();

  function pickIcon(): void {
    device.pickImages({ selectionLimit: 1, maxDimension: MAX_DIMENSION }).then(
      ([image]) => {
        if (image && image.size > communityLimits.iconBytes) {
          showToast(
            t('serverIcon.tooLarge', { limit: communityLimits.iconBytes / 2 ** 20 }),
            'error',
          );
        } else if (image) {
          onPick(image);
        }
      },
      () => showToast(t('serverIcon.pickFailed'), 'error'),
    );
  }

  return (
    <Touchable
      aria-label={t('serverIcon.choose')}
      aria-busy={isUploading}
      disabled={isUploading}
      onPress={pickIcon}
      className="self-start"
    >
      {children}
      <View className="absolute -bottom-2 -right-3 h-8 min-w-8 items-center justify-center rounded-pill bg-surface4 px-1">
        {isUploading ? (
          <LevelMeter height={14} />
        ) : (
          <Icon name="camera-plus" size={18} color="text" />
        )}
      </View>
    </Touchable>
  );
}
