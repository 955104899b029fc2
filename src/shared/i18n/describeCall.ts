import type { TFunction } from 'i18next';
import type { Schemas } from '@shared/api/types';

/** Returns, for example, "Missed video call". */
export function describeCall(t: TFunction, { isVideo, status }: Schemas['CallEntry']): string {
  const outcome = status === 'missed' || status === 'declined' ? status : 'other';
  return t(`call.entry.${outcome}.${isVideo ? 'video' : 'voice'}`);
}
