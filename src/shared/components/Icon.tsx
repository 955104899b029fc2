import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import { type ReactElement, useContext } from 'react';
import { DirectionContext } from '@shared/i18n/DirectionContext';
import { type ColorToken, colors } from '@shared/theme/tokens';

export type IconName = MaterialDesignIconsIconName;

/** The icons that point along the line of text. */
const DIRECTIONAL_NAME_PATTERN =
  /^((arrow|chevron)-(left|right)|login|logout|redo|reply|send|undo)/;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
  /** A colour that is not a token, such as a role's. It replaces `color`. */
  tint?: string;
}

/** A decorative icon. The control around it carries the accessibility label. */
export function Icon({ name, size = 22, color = 'textSecondary', tint }: IconProps): ReactElement {
  const isMirrored = useContext(DirectionContext) === 'rtl' && DIRECTIONAL_NAME_PATTERN.test(name);
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={tint ?? colors[color]}
      style={isMirrored && { transform: [{ scaleX: -1 }] }}
    />
  );
}
