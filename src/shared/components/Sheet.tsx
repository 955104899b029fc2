import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetHandle,
  type BottomSheetHandleProps,
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '@shared/hooks/useAnnouncement';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useHardwareBack } from '@shared/navigation/useHardwareBack';
import { useScreenBlur } from '@shared/navigation/useScreenBlur';
import { colors, radii, sizes } from '@shared/theme/tokens';
import { countModalLayers, ModalLayer, useModalRelease } from './ModalLayer';

interface SheetProps {
  /** The accessible name, announced when the sheet opens. */
  label: string;
  /** Called after the sheet has slid away. The parent then stops rendering it. */
  onClose: () => void;
  /** `close` slides the sheet away. */
  children: (close: () => void) => ReactNode;
  /** The content starts with a picture, so the handle lies over it. */
  hasCover?: boolean;
}

/** A bottom sheet that opens when it is mounted and is as tall as its content. */
export function Sheet({ label, onClose, children, hasCover }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  useAnnouncement(label);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  useScreenBlur(() => {
    // A sheet that was opened from this one would close with it, and lose its typed text.
    if (countModalLayers() === 1) {
      modalRef.current?.close();
    }
  });

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={onClose}
      // As one accessibility element, the sheet would hide its controls from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      topInset={insets.top + sizes.header}
      // A sheet that opens while another closes must not restore that one later.
      stackBehavior="push"
      handleStyle={hasCover && { position: 'absolute', left: 0, right: 0 }}
      containerComponent={ModalLayer}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      backgroundStyle={{ backgroundColor: colors.surface1, borderRadius: radii.sheet }}
      handleIndicatorStyle={{ backgroundColor: colors.textTertiary, width: 40, opacity: 0.6 }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <SheetContent label={label} bottomInset={insets.bottom}>
          {children}
        </SheetContent>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetContent({
  label,
  bottomInset,
  children,
}: Pick<SheetProps, 'label' | 'children'> & { bottomInset: number }): ReactElement {
  const { close } = useBottomSheet();
  const releaseLayer = useModalRelease();
  useHardwareBack(() => close());

  return (
    <View
      aria-modal
      role="dialog"
      aria-label={label}
      onAccessibilityEscape={() => close()}
      className="gap-2.5 px-4 pt-1"
      style={{ paddingBottom: bottomInset + 16 }}
    >
      {children(() => {
        // An action can open a screen, which takes the screen reader's focus during the slide.
        releaseLayer();
        close();
      })}
    </View>
  );
}

// The library's background and handle announce themselves, in English, as sliders.
function Background({ pointerEvents, style }: BottomSheetBackgroundProps): ReactElement {
  return <View pointerEvents={pointerEvents} style={style} />;
}

function Handle(props: BottomSheetHandleProps): ReactElement {
  return (
    <BottomSheetHandle
      {...props}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      accessibilityHint={null}
    />
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel={t('common.close')}
      accessibilityHint=""
      style={[props.style, { backgroundColor: colors.scrim }]}
    />
  );
}
