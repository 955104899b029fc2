import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type { ReactElement } from 'react';
import { type ColorToken, colors } from '@shared/theme/tokens';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** A decorative icon. The control around it carries the accessibility label. */
export function Icon({ name, size = 22, color = 'textSecondary' }: IconProps): ReactElement {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
