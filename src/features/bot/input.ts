import type { TFunction } from 'i18next';
import { z } from 'zod';
import { botLimits } from '@shared/api/botLimits';
import { createNameSchema, createTextSchema } from '@shared/utils/textSchemas';

export interface BotProfile {
  name: string;
  description: string;
}

export const profileErrorFields = {
  invalid_name: 'name',
  invalid_description: 'description',
} as const;

export function createProfileSchema(t: TFunction): z.ZodType<BotProfile, BotProfile> {
  return z.object({
    name: createNameSchema(t, botLimits.botNameLength),
    description: createTextSchema(t, botLimits.botDescriptionLength),
  });
}
