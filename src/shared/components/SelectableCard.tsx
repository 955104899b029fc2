import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useDevice } from '@shared/device/DeviceContext';
import { Touchable } from './Touchable';

interface SelectableCardProps {
  label: string;
  isSelected: boolean;
  onSelect: () => void;
  className?: string;
  children: ReactNode;
}

/** One option of a single choice. */
export function SelectableCard({
  label,
  isSelected,
  onSelect,
  className,
  children,
}: SelectableCardProps): ReactElement {
  const device = useDevice();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => {
        device.triggerHaptic('selection');
        onSelect();
      }}
      className={clsx(
        'items-center justify-center rounded-input border-2',
        isSelected ? 'border-primary bg-primaryContainer' : 'border-transparent bg-surface1',
        className,
      )}
    >
      {children}
    </Touchable>
  );
}
