import { type ReactElement, useState } from 'react';
import { Modal, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Schemas } from '@shared/api/types';
import { IconButton } from '@shared/components/IconButton';
import { Text } from '@shared/components/Text';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useScreenBlur } from '@shared/navigation/useScreenBlur';
import { colors } from '@shared/theme/tokens';
import { formatSize } from '../formatSize';
import { AttachmentImage } from './AttachmentImage';

const MAX_SCALE = 5;

interface ImageViewerProps {
  channelId: string;
  images: readonly Schemas['Attachment'][];
  initialIndex: number;
  onClose: () => void;
}

/** Shows the images of one message at full size. It is open while it is mounted. */
export function ImageViewer({
  channelId,
  images,
  initialIndex,
  onClose,
}: ImageViewerProps): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  useScreenBlur(onClose);
  const image = images[index];
  if (!image) {
    return null;
  }
  const moveBy = (step: number): void => setIndex((index + step + images.length) % images.length);
  return (
    <Modal
      aria-label={image.name}
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <GestureHandlerRootView
        style={{
          flex: 1,
          backgroundColor: colors.surface0,
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
        }}
      >
        <View className="min-h-header flex-row items-center gap-2 px-2">
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          <View className="flex-1">
            <Text role="heading" variant="titleSmall" numberOfLines={1}>
              {image.name}
            </Text>
            <Text variant="caption" color="textTertiary">
              {formatSize(t, image.sizeBytes)}
            </Text>
          </View>
        </View>
        <ZoomableView key={image.url}>
          <AttachmentImage channelId={channelId} attachment={image} variant="original" />
        </ZoomableView>
        {images.length > 1 && (
          <View className="min-h-header flex-row items-center justify-center gap-6">
            <IconButton
              icon="chevron-left"
              label={t('attachment.previous')}
              onPress={() => moveBy(-1)}
            />
            <Text variant="labelSmall" color="textSecondary">
              {t('attachment.position', { position: index + 1, total: images.length })}
            </Text>
            <IconButton
              icon="chevron-right"
              label={t('attachment.next')}
              onPress={() => moveBy(1)}
            />
          </View>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

function ZoomableView({ children }: { children: ReactElement }): ReactElement {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const size = useSharedValue({ width: 0, height: 0 });

  function moveWithinBounds(deltaX: number, deltaY: number): void {
    'worklet';
    const maxX = (size.get().width * (scale.get() - 1)) / 2;
    const maxY = (size.get().height * (scale.get() - 1)) / 2;
    offsetX.set(Math.max(-maxX, Math.min(maxX, offsetX.get() + deltaX)));
    offsetY.set(Math.max(-maxY, Math.min(maxY, offsetY.get() + deltaY)));
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(Math.max(1, Math.min(MAX_SCALE, scale.get() * scaleChange)));
    moveWithinBounds(0, 0);
  });
  const pan = Gesture.Pan().onChange(({ changeX, changeY }) => moveWithinBounds(changeX, changeY));
  const style = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => size.set(nativeEvent.layout)}
        className="flex-1 overflow-hidden"
      >
        <Animated.View style={[{ flex: 1 }, style]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
