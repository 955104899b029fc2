import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { joinLabelParts } from '@shared/utils/joinLabelParts';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ROW_CLASSES = 'min-h-[50px] flex-row items-center gap-3 px-4 py-2';

interface ListRowProps {
  icon: IconName;
  label: string;
  value?: string;
  /** Without it the row only displays its value. */
  onPress?: () => void;
  isDestructive?: boolean;
  /** What screen readers announce for a badge in `trailing`. */
  statusDescription?: string;
  /** Replaces the chevron of a pressable row. `null` shows nothing. */
  trailing?: ReactNode;
}

export function ListRow({
  icon,
  label,
  value,
  onPress,
  isDestructive = false,
  statusDescription,
  trailing = onPress && <Icon name="chevron-right" color="textTertiary" />,
}: ListRowProps): ReactElement {
  const content = (
    <>
      <Icon name={icon} color={isDestructive ? 'danger' : 'textSecondary'} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="label" color={isDestructive ? 'danger' : 'text'} className="max-w-full">
          {label}
        </Text>
        {value !== undefined && (
          <Text color="textTertiary" numberOfLines={2} className="max-w-full">
            {value}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable
      aria-label={statusDescription && joinLabelParts(label, value, statusDescription)}
      onPress={onPress}
      className={ROW_CLASSES}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible className={ROW_CLASSES}>
      {content}
    </View>
  );
}
