import type { TFunction } from 'i18next';
import type { Schemas } from '@shared/api/types';
import { banners, frames, nameGradients } from '@shared/cosmetics/art';

type Cosmetic = Schemas['Cosmetic'];

const artByType = { frame: frames, nameColor: nameGradients, banner: banners };

/** A newer backend can sell a cosmetic that this release cannot draw. */
export function hasArt({ id, type }: Cosmetic): boolean {
  return artByType[type][id] !== undefined;
}

export function getCosmeticName(t: TFunction, { id }: Cosmetic): string {
  return t(`cosmetics.${id}`, { defaultValue: id });
}

export function isEquipped(user: Schemas['User'], { id, type }: Cosmetic): boolean {
  return user.appearance?.[type] === id;
}

/** Returns `user` as they would look with `cosmetic`. */
export function applyCosmetic(user: Schemas['User'], { id, type }: Cosmetic): Schemas['User'] {
  return { ...user, appearance: { ...user.appearance, [type]: id } };
}
