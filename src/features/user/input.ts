import type { TFunction } from 'i18next';
import { z } from 'zod';
import { limits } from '@shared/api/limits';
import { normalizeIdentifier } from '@shared/utils/text';

export interface UsernameValues {
  username: string;
}

export function normalizeUsername(input: string): string {
  return normalizeIdentifier(input).replace(/^@/, '');
}

export function createUsernameSchema(t: TFunction): z.ZodType<UsernameValues, UsernameValues> {
  return z.object({
    username: z
      .string()
      .overwrite(normalizeUsername)
      .regex(/^[A-Za-z0-9_.]*$/, t('username.invalidCharacters'))
      .min(limits.usernameMinLength, t('username.tooShort', { limit: limits.usernameMinLength }))
      .max(limits.usernameMaxLength, t('username.tooLong', { limit: limits.usernameMaxLength })),
  });
}
