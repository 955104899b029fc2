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
  /** A colour that is not a token, such as a role's. It replaces `color`. */
  tint?: string;
}

/** A decorative icon. The control around it carries the accessibility label. */
export function Icon({ name, size = 22, color = 'textSecondary', tint }: IconProps): ReactElement {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={tint ?? colors[color]} />;
}
