import type { TFunction } from 'i18next';
import { z } from 'zod';
import { limits } from '@shared/api/limits';
import { countCodePoints, normalizeIdentifier } from '@shared/utils/text';

const INVITE_LINK = /(?:^|\/)invite\/([a-z0-9]{4,32})(?![a-z0-9])/i;
const BARE_CODE = /^([a-z0-9]{4,32})$/i;
const DISCORD_LINK = /\bdiscord(?:app)?\.(?:gg|com|new)\//i;

/** Returns the code of a bare code, or of an invite link with any text around it. */
export function extractInviteCode(input: string): string | undefined {
  const text = normalizeIdentifier(input);
  if (DISCORD_LINK.test(text)) {
    return undefined;
  }
  return (INVITE_LINK.exec(text) ?? BARE_CODE.exec(text))?.[1];
}

export function createInviteSchema(
  t: TFunction,
): z.ZodType<{ invite: string }, { invite: string }> {
  return z.object({
    invite: z
      .string()
      .refine(text => !DISCORD_LINK.test(text), t('joinServer.discordLink'))
      .transform(extractInviteCode)
      .pipe(z.string(t('joinServer.invalid'))),
  });
}

export function createServerSchema(t: TFunction): z.ZodType<{ name: string }, { name: string }> {
  return z.object({
    name: z
      .string()
      .overwrite(name => name.trim().replace(/\s+/g, ' '))
      .min(1, t('createServer.nameRequired'))
      .refine(
        name => countCodePoints(name) <= limits.serverNameLength,
        t('form.tooLong', { limit: limits.serverNameLength }),
      ),
  });
}
