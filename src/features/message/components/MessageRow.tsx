import { clsx } from 'clsx';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { Gradient } from '@shared/components/Gradient';
import { Text } from '@shared/components/Text';
import { useDevice } from '@shared/device/DeviceContext';
import { formatDay } from '@shared/i18n/formatDay';
import { colors } from '@shared/theme/tokens';
import { useMessaging } from '../hooks/useMessaging';
import type { MessageRowModel } from '../messageRows';
import { DeliveryStatus } from './DeliveryStatus';
import { MessageBody } from './MessageBody';

const FAILED_TINT = [`${colors.dangerFill}33`, `${colors.dangerFill}0D`];
const LONG_PRESS_DELAY_MS = 300;

interface MessageRowProps {
  row: MessageRowModel;
  onSelect: (row: MessageRowModel) => void;
}

function MessageRowView({ row, onSelect }: MessageRowProps): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const { outbox } = useMessaging();
  const { entry } = row;

  function selectRow(): void {
    device.triggerHaptic('impact');
    onSelect(row);
  }

  return (
    <View>
      {row.isDayStart && (
        <View className="mb-1 mt-3 self-center rounded-pill bg-surface1 px-3 py-1">
          <Text role="heading" variant="caption" color="textTertiary">
            {formatDay(t, new Date(row.createdAt))}
          </Text>
        </View>
      )}
      <Pressable
        testID="message-row"
        accessibilityActions={[{ name: 'longpress', label: t('message.actions') }]}
        onAccessibilityAction={selectRow}
        delayLongPress={LONG_PRESS_DELAY_MS}
        onLongPress={selectRow}
        onPress={entry?.failure && (() => outbox.retry(entry.id))}
        className={clsx(
          'px-4 pb-0.5 active:bg-surface1',
          row.isGroupStart ? 'mt-1 pt-1.5' : 'pt-0.5',
        )}
      >
        {entry?.failure && <Gradient colors={FAILED_TINT} angle={90} />}
        <MessageBody row={row}>{entry && <DeliveryStatus entry={entry} />}</MessageBody>
      </Pressable>
    </View>
  );
}

export const MessageRow = memo(
  MessageRowView,
  (previous, next) => previous.onSelect === next.onSelect && shallow(previous.row, next.row),
);
