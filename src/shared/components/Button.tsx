import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { type ColorToken, gradients, radii, shadows } from '@shared/theme/tokens';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { LevelMeter } from './LevelMeter';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Variant = 'primary' | 'secondary' | 'reward' | 'destructive';

const appearances: Record<Variant | 'disabled', { className: string; content: ColorToken }> = {
  primary: { className: 'bg-primaryStrong', content: 'onPrimary' },
  secondary: { className: 'bg-surface3', content: 'text' },
  reward: { className: 'bg-currency', content: 'onCurrency' },
  destructive: { className: 'bg-dangerFill', content: 'onDangerFill' },
  disabled: { className: 'bg-surface2', content: 'textTertiary' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: IconName;
  isCompact?: boolean;
  /** It is a child of a `ButtonRow`. */
  isInRow?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isInRow = false,
  isDisabled = false,
  isLoading = false,
  className,
}: ButtonProps): ReactElement {
  const appearance = appearances[isDisabled ? 'disabled' : variant];
  const hasGradient = (variant === 'primary' || variant === 'reward') && !isDisabled;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-pill px-5 py-2',
        isCompact ? 'min-h-touch' : 'min-h-control',
        isInRow && 'min-w-[48%] max-w-full grow',
        appearance.className,
        className,
      )}
      style={hasGradient && variant === 'primary' ? { boxShadow: shadows.primary } : undefined}
    >
      {hasGradient && <Gradient colors={gradients[variant]} angle={120} radius={radii.pill} />}
      {isLoading ? (
        <LevelMeter color={appearance.content} />
      ) : (
        <>
          {icon && <Icon name={icon} size={20} color={appearance.content} />}
          <Text
            variant={isCompact ? 'buttonCompact' : 'button'}
            color={appearance.content}
            className="shrink text-center"
          >
            {label}
          </Text>
        </>
      )}
    </Touchable>
  );
}
