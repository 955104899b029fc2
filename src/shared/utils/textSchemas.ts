import type { TFunction } from 'i18next';
import { z } from 'zod';
import { countCodePoints } from './text';

/** Trimmed text of at most `limit` code points. It can be empty. */
export function createTextSchema(t: TFunction, limit: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(text => countCodePoints(text) <= limit, t('form.tooLong', { limit }));
}

/** A required name of at most `limit` code points, with its white space collapsed. */
export function createNameSchema(t: TFunction, limit: number): z.ZodString {
  return z
    .string()
    .overwrite(name => name.trim().replace(/\s+/g, ' '))
    .min(1, t('form.required'))
    .refine(name => countCodePoints(name) <= limit, t('form.tooLong', { limit }));
}
