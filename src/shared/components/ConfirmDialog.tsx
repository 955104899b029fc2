import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useScreenBlur } from '@shared/navigation/useScreenBlur';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Dialog } from './Dialog';
import type { IconName } from './Icon';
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
  useScreenBlur(onCancel);
  return (
    <Dialog
      label={title}
      onDismiss={onCancel}
      actions={
        <ButtonRow>
          <Button
            isCompact
            isInRow
            variant="secondary"
            label={t('common.cancel')}
            onPress={onCancel}
          />
          <Button
            isCompact
            isInRow
            variant="destructive"
            label={confirmLabel}
            onPress={onConfirm}
          />
        </ButtonRow>
      }
    >
      <View className="flex-row items-center gap-3">
        <DangerTile icon={icon} size={40} />
        <Text role="heading" variant="titleLarge" className="flex-1">
          {title}
        </Text>
      </View>
      <Text color="textSecondary">{description}</Text>
    </Dialog>
  );
}
