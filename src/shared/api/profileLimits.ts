import type { Schemas } from './types';

export const profileLimits: Schemas['ProfileLimits'] = {
  bioLength: 190,
  statusTextLength: 128,
  gracePeriodDays: 30,
};
