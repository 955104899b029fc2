import { selectByHash } from '@shared/utils/text';
import { type IdentityColor, identityColors } from './tokens';

const identityColorNames = Object.keys(identityColors) as [IdentityColor, ...IdentityColor[]];

/** Returns the colour that identifies the user or server `id` on every screen. */
export function getIdentityColor(id: string): IdentityColor {
  return selectByHash(id, identityColorNames);
}
