import type { TFunction } from 'i18next';
import { z } from 'zod';
import { communityLimits } from '@shared/api/limits';
import { createNameSchema, createTextSchema } from '@shared/utils/textSchemas';

export function createCategorySchema(t: TFunction): z.ZodObject<{ name: z.ZodString }> {
  return z.object({ name: createNameSchema(t, communityLimits.nameLength) });
}

export function createChannelSchema(
  t: TFunction,
): z.ZodObject<{ name: z.ZodString; topic: z.ZodString }> {
  return createCategorySchema(t).extend({
    topic: createTextSchema(t, communityLimits.topicLength),
  });
}
