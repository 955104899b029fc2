import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { communityLimits } from '@shared/api/limits';
import { useDevice } from '@shared/device/DeviceContext';
import type { PickedImage } from '@shared/device/Pickers';
import { useTranslation } from '@shared/i18n/useTranslation';
import { Icon } from './Icon';
import { LevelMeter } from './LevelMeter';
import { useToast } from './Toast';
import { Touchable } from './Touchable';

const MAX_DIMENSION = 1024;

export interface PicturePickerProps {
  label: string;
  isUploading?: boolean;
  onPick: (image: PickedImage) => void;
  /** The current picture. */
  children: ReactNode;
}

/** Lets the user replace a server icon or an avatar with a picture from the photo library. */
export function PicturePicker({
  label,
  isUploading = false,
  onPick,
  children,
}: PicturePickerProps): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const showToast = useToast();

  function pickPicture(): void {
    device.pickImages({ selectionLimit: 1, maxDimension: MAX_DIMENSION }).then(
      ([image]) => {
        if (image && image.size > communityLimits.iconBytes) {
          showToast(
            t('serverIcon.tooLarge', { megabytes: communityLimits.iconBytes / 2 ** 20 }),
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
      aria-label={label}
      aria-busy={isUploading}
      disabled={isUploading}
      onPress={pickPicture}
      className="self-start"
    >
      {children}
      <View className="absolute -bottom-2 -end-3 h-8 min-w-8 items-center justify-center rounded-pill bg-surface4 px-1">
        {isUploading ? (
          <LevelMeter height={14} />
        ) : (
          <Icon name="camera-plus" size={18} color="text" />
        )}
      </View>
    </Touchable>
  );
}
