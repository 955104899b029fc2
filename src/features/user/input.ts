import type { TFunction } from 'i18next';
import { z } from 'zod';
import { limits } from '@shared/api/limits';
import { profileLimits } from '@shared/api/profileLimits';
import { normalizeIdentifier } from '@shared/utils/text';
import { createTextSchema } from '@shared/utils/textSchemas';

export interface UsernameValues {
  username: string;
}

export interface ProfileValues extends UsernameValues {
  statusText: string;
  bio: string;
}

export const usernameErrorFields = {
  invalid_username: 'username',
  username_taken: 'username',
} as const;

export function normalizeUsername(input: string): string {
  return normalizeIdentifier(input).replace(/^@/, '');
}

export function createUsernameSchema(t: TFunction): z.ZodObject<{ username: z.ZodString }> {
  return z.object({
    username: z
      .string()
      .overwrite(normalizeUsername)
      .regex(/^[A-Za-z0-9_.]*$/, t('username.invalidCharacters'))
      .min(limits.usernameMinLength, t('username.tooShort', { limit: limits.usernameMinLength }))
      .max(limits.usernameMaxLength, t('form.tooLong', { limit: limits.usernameMaxLength })),
  });
}

export function createProfileSchema(t: TFunction): z.ZodType<ProfileValues, ProfileValues> {
  return createUsernameSchema(t).extend({
    statusText: createTextSchema(t, profileLimits.statusTextLength),
    bio: createTextSchema(t, profileLimits.bioLength),
  });
}
