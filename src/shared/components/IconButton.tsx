import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import type { ColorToken } from '@shared/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorToken;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  className,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className={clsx('h-touch w-touch items-center justify-center rounded-pill', className)}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}
