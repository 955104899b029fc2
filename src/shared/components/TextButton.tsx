import type { ReactElement } from 'react';
import type { ColorToken } from '@shared/theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorToken;
}

export function TextButton({ label, onPress, color = 'primary' }: TextButtonProps): ReactElement {
  return (
    <Touchable onPress={onPress} className="min-h-touch min-w-touch items-center justify-center">
      <Text variant="labelStrong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}
