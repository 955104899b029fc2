import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useAnnouncement } from '@shared/hooks/useAnnouncement';
import { useScreenBlur } from '@shared/navigation/useScreenBlur';
import { shadows } from '@shared/theme/tokens';
import { Button } from './Button';
import type { IconName } from './Icon';
import { ModalLayer } from './ModalLayer';
import { DangerTile } from './StateView';
import { Text } from './Text';

interface ConfirmDialogProps {
  icon: IconName;
  title: string;
  description: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. It is open while it is mounted. */
export function ConfirmDialog({
  icon,
  title,
  description,
  confirmLabel,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  useEffect(() => Keyboard.dismiss(), []); // It would cover the buttons.
  useScreenBlur(onCancel);
  useAnnouncement(title);
  return (
    <Portal>
      <ModalLayer>
        <Modal visible onDismiss={onCancel} overlayAccessibilityLabel={t('common.close')}>
          <View
            role="alertdialog"
            aria-label={title}
            className="mx-8 gap-3.5 rounded-sheet bg-surface2 p-5"
            style={{ boxShadow: shadows.floating }}
          >
            <View className="flex-row items-center gap-3">
              <DangerTile icon={icon} size={40} />
              <Text role="heading" variant="titleLarge" className="flex-1">
                {title}
              </Text>
            </View>
            <Text color="textSecondary">{description}</Text>
            <View className="mt-1 flex-row gap-2">
              <Button
                isCompact
                variant="secondary"
                label={t('common.cancel')}
                onPress={onCancel}
                className="flex-1"
              />
              <Button
                isCompact
                variant="destructive"
                label={confirmLabel}
                onPress={onConfirm}
                className="flex-1"
              />
            </View>
          </View>
        </Modal>
      </ModalLayer>
    </Portal>
  );
}
