import type { Schemas } from '@shared/api/types';
import { nameGradients } from '@shared/cosmetics/art';
import { getIdentityColor } from './identity';
import { formatChannels, parseChannels } from './mixColors';
import { colors, identityColors } from './tokens';

const MIN_CONTRAST = 4.5;
const LIGHTENING_STEP = 16;

function getLuminance(color: string): number {
  const [red = 0, green = 0, blue = 0] = parseChannels(color)
    .map(channel => channel / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG contrast of `color` on the chat background. */
export function getChatContrast(color: string): number {
  return (getLuminance(color) + 0.05) / (getLuminance(colors.background) + 0.05);
}

/** Returns the colour of a name in chat: an equipped one, or else `roleColor`, lightened until legible. */
export function getNameColor(user: Schemas['User'], roleColor?: string): string {
  const equippedColor = nameGradients[user.appearance?.nameColor ?? '']?.[0];
  let color = equippedColor ?? roleColor ?? identityColors[getIdentityColor(user.id)].name;
  while (getChatContrast(color) < MIN_CONTRAST) {
    const channels = parseChannels(color).map(channel => Math.min(255, channel + LIGHTENING_STEP));
    color = formatChannels(channels);
  }
  return color;
}
