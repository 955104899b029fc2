import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** A `radio` is one option of a single choice. A `button` announces no selection. */
  role?: 'radio' | 'button';
  isSelected: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress: () => void;
}

export function Chip({
  label,
  role = 'radio',
  isSelected,
  leading,
  trailing,
  onPress,
}: ChipProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      role={role}
      aria-checked={role === 'radio' ? isSelected : undefined}
      onPress={onPress}
      className={clsx(
        'min-h-touch max-w-[240px] shrink flex-row items-center gap-1.5 rounded-pill px-3.5',
        isSelected ? 'bg-primary' : 'bg-surface2',
      )}
    >
      {leading}
      <Text
        variant="buttonCompact"
        color={isSelected ? 'onPrimary' : 'textSecondary'}
        numberOfLines={1}
        className="shrink"
      >
        {label}
      </Text>
      {trailing}
    </Touchable>
  );
}
