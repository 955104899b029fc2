import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** A pressable area that dims while pressed. Its role defaults to `button`. */
export function Touchable({ className, ...props }: PressableProps): ReactElement {
  return <Pressable role="button" {...props} className={clsx('active:opacity-70', className)} />;
}
