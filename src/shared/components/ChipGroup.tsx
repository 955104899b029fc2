import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDevice } from '@shared/device/DeviceContext';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipGroupProps<Value> {
  label: string;
  options: readonly { label: string; value: Value }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A labelled single choice. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactElement {
  const device = useDevice();
  return (
    <View role="radiogroup" aria-label={label} className="gap-2">
      <Text variant="overline" color="textTertiary" className="px-1">
        {label}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={isSelected}
              onPress={() => {
                device.triggerHaptic('selection');
                onChange(option.value);
              }}
              className={clsx(
                'min-h-touch min-w-touch grow items-center justify-center rounded-pill px-3',
                isSelected ? 'bg-primary' : 'bg-surface2',
              )}
            >
              <Text variant="buttonCompact" color={isSelected ? 'onPrimary' : 'textSecondary'}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
