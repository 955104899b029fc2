import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@shared/api/types';
import { LevelMeter } from '@shared/components/LevelMeter';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';

const appearances = {
  primary: { className: 'bg-primary', content: 'onPrimary' },
  secondary: { className: 'bg-surface4', content: 'text' },
  danger: { className: 'bg-dangerFill', content: 'onDangerFill' },
  disabled: { className: 'bg-surface3', content: 'textTertiary' },
} as const;

interface ComponentButtonProps {
  button: Schemas['Button'];
  isPending: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function ComponentButton({
  button: { label, style = 'secondary' },
  isPending,
  isDisabled,
  onPress,
}: ComponentButtonProps): ReactElement {
  const appearance = appearances[isDisabled && !isPending ? 'disabled' : style];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        'min-h-touch min-w-[45%] max-w-full grow items-center justify-center rounded-pill px-4 py-2',
        appearance.className,
      )}
    >
      {/* The hidden label keeps the size of a pending button. */}
      <Text
        variant="buttonCompact"
        color={appearance.content}
        className="text-center"
        style={{ opacity: isPending ? 0 : 1 }}
      >
        {label}
      </Text>
      {isPending && (
        <View className="absolute">
          <LevelMeter color={appearance.content} />
        </View>
      )}
    </Touchable>
  );
}
