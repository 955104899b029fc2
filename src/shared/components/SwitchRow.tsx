import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDevice } from '@shared/device/DeviceContext';
import { gradients, radii } from '@shared/theme/tokens';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  icon?: IconName;
  label: string;
  description?: string;
  value: boolean;
  /** Without it the row is disabled. */
  onChange?: (value: boolean) => void;
}

/** A setting that is on or off. The whole row is the control. */
export function SwitchRow({
  icon,
  label,
  description,
  value,
  onChange,
}: SwitchRowProps): ReactElement {
  const device = useDevice();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={description}
      aria-checked={value}
      disabled={!onChange}
      onPress={() => {
        device.triggerHaptic('selection');
        onChange?.(!value);
      }}
      className="min-h-[50px] flex-row items-center gap-3 px-4 py-2.5"
    >
      {icon && (
        <View className="h-10 w-10 items-center justify-center rounded-control bg-surface3">
          <Icon name={icon} color="primary" />
        </View>
      )}
      <View className="flex-1">
        <Text variant="titleSmall">{label}</Text>
        {description !== undefined && (
          <Text variant="bodySmall" color="textTertiary">
            {description}
          </Text>
        )}
      </View>
      <View
        className={clsx(
          'h-8 w-[52px] justify-center rounded-pill bg-surface4 px-1',
          value ? 'items-end' : 'items-start',
          !onChange && 'opacity-40',
        )}
      >
        {value && <Gradient colors={gradients.primary} angle={120} radius={radii.pill} />}
        <View
          className={clsx(
            'h-6 w-6 items-center justify-center rounded-pill',
            value ? 'bg-onPrimary' : 'bg-textTertiary',
          )}
        >
          {value && <Icon name="check" size={16} color="primary" />}
        </View>
      </View>
    </Touchable>
  );
}
