import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '@shared/hooks/useAnnouncement';
import { useTranslation } from '@shared/i18n/useTranslation';
import { shadows } from '@shared/theme/tokens';
import { ModalLayer } from './ModalLayer';

const VERTICAL_MARGIN = 24;

interface DialogProps {
  /** The accessible name, announced when the dialog opens. */
  label: string;
  /** The buttons, which stay visible while the content scrolls. */
  actions: ReactNode;
  /** Without it the backdrop and Android's back button do nothing. */
  onDismiss?: () => void;
  children: ReactNode;
}

/** A centred card that is open while it is mounted. */
export function Dialog({ label, actions, onDismiss, children }: DialogProps): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  useEffect(() => Keyboard.dismiss(), []); // It would cover the buttons.
  useAnnouncement(label);
  return (
    <Portal>
      <ModalLayer>
        <Modal
          visible
          dismissable={onDismiss !== undefined}
          onDismiss={onDismiss}
          overlayAccessibilityLabel={t('common.close')}
        >
          <View
            role="alertdialog"
            aria-label={label}
            className="mx-8 gap-4 rounded-sheet bg-surface2 p-5"
            style={{
              boxShadow: shadows.floating,
              maxHeight: height - top - bottom - 2 * VERTICAL_MARGIN,
            }}
          >
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={{ gap: 12 }}>
              {children}
            </ScrollView>
            {actions}
          </View>
        </Modal>
      </ModalLayer>
    </Portal>
  );
}
