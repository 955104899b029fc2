import type { TFunction } from 'i18next';
import { z } from 'zod';
import { normalizeIdentifier } from '@shared/utils/text';

export const CODE_LENGTH = 6;

/** Accepts an address as typed, as a `mailto:` link and as `Name <address>`. */
export function normalizeEmail(input: string): string {
  const text = normalizeIdentifier(input);
  const address = /<([^<>]+)>$/.exec(text)?.[1] ?? text;
  return address.replace(/^mailto:/i, '').toLowerCase();
}

/** The Arabic, Persian, Devanagari and Thai digits, which the keypads of those languages type. */
const NATIVE_DIGITS = ['٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹', '०१२३४५६७८९', '๐๑๒๓๔๕๖๗๘๙'].join('');

function convertDigit(character: string): string {
  const index = NATIVE_DIGITS.indexOf(character);
  return index < 0 ? '' : String(index % 10);
}

/** Keeps the digits of a typed or pasted code, such as `123 456`. */
export function normalizeCode(input: string): string {
  return normalizeIdentifier(input).replace(/\D/g, convertDigit).slice(0, CODE_LENGTH);
}

export function createEmailSchema(t: TFunction): z.ZodType<{ email: string }, { email: string }> {
  return z.object({
    email: z
      .string()
      .overwrite(normalizeEmail)
      .regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, t('errors.invalid_email')),
  });
}

/** Verify stays disabled until the code is complete, so the schema has no rule to report. */
export const codeSchema = z.object({ code: z.string() });
