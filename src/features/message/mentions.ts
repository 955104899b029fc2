import type { TFunction } from 'i18next';
import type { Schemas } from '@shared/api/types';
import { getDisplayName } from '@shared/i18n/getDisplayName';

type Mentions = Schemas['Mentions'];

/** The text of an input, in which mentions are names, and the users and roles that they denote. */
export interface Draft {
  text: string;
  mentions: Mentions;
}

export const EVERYONE = '@everyone';
export const NO_MENTIONS: Mentions = { users: [], roles: [], isEveryone: false };

const CODE_PATTERN = /(```[\s\S]*?```|`[^`]*`)/;
export const TOKEN_PATTERN = /<@&?[0-9a-f-]{36}>/g;
const QUERY_PATTERN = /(?:^|[\s(*|])@([^\s@]{0,32})$/;

/** Returns the name that a message shows for `token`, or undefined when it had no effect. */
export function findMentionLabel(
  t: TFunction,
  token: string,
  mentions = NO_MENTIONS,
): string | undefined {
  if (token === EVERYONE) {
    return mentions.isEveryone ? EVERYONE : undefined;
  }
  const member = mentions.users.find(({ user }) => token === `<@${user.id}>`);
  const role = mentions.roles.find(({ id }) => token === `<@&${id}>`);
  const name = member ? (member.nickname ?? getDisplayName(t, member.user)) : role?.name;
  return name === undefined ? undefined : `@${name}`;
}

/** Maps the names in the composer to tokens. It uses usernames, because nicknames can repeat. */
function mapNamesToTokens({ users, roles }: Mentions): Map<string, string> {
  return new Map([
    ...roles.map(({ id, name }) => [`@${name}`, `<@&${id}>`] as const),
    ...users.map(({ user }) => [`@${user.username}`, `<@${user.id}>`] as const),
  ]);
}

function transformOutsideCode(text: string, transform: (part: string) => string): string {
  return text
    .split(CODE_PATTERN)
    .map((part, index) => (index % 2 === 0 ? transform(part) : part))
    .join('');
}

/** Replaces the names of `mentions` in `text` with their tokens. */
export function encodeMentions(text: string, mentions: Mentions): string {
  const tokens = mapNamesToTokens(mentions);
  if (tokens.size === 0) {
    return text;
  }
  const alternatives = [...tokens.keys()]
    .sort((first, second) => second.length - first.length)
    .map(name => name.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'));
  const pattern = new RegExp(`(^|[^\\w/])(${alternatives.join('|')})(?!\\.?\\w)`, 'g');
  return transformOutsideCode(text, part =>
    part.replace(
      pattern,
      (_match, prefix: string, name: string) => prefix + (tokens.get(name) ?? name),
    ),
  );
}

/** Replaces the tokens in `content` with names, and those absent from `mentions` with `unknownLabel`. */
export function decodeMentions(content: string, mentions: Mentions, unknownLabel: string): string {
  const names = new Map([...mapNamesToTokens(mentions)].map(([name, token]) => [token, name]));
  return transformOutsideCode(content, part =>
    part.replace(TOKEN_PATTERN, token => names.get(token) ?? unknownLabel),
  );
}

/** Returns the users and roles of `sources` whose name occurs in `text`, each once. */
export function collectMentions(
  text: string,
  sources: readonly Pick<Mentions, 'users' | 'roles'>[],
): Mentions {
  const users = new Map(sources.flatMap(source => source.users).map(item => [item.user.id, item]));
  const roles = new Map(sources.flatMap(source => source.roles).map(item => [item.id, item]));
  return {
    users: [...users.values()].filter(({ user }) => text.includes(`@${user.username}`)),
    roles: [...roles.values()].filter(({ name }) => text.includes(`@${name}`)),
    isEveryone: false,
  };
}

/** Returns the partial name after an `@` that ends at `cursorIndex`. */
export function findMentionQuery(text: string, cursorIndex: number): string | undefined {
  return QUERY_PATTERN.exec(text.slice(0, cursorIndex))?.[1];
}

/** Reports whether `message` mentions the user, one of the user's roles, or replies to the user. */
export function isUserMentioned(
  { author, mentions = NO_MENTIONS, replyTo }: Schemas['Message'],
  userId: string,
  roleIds: readonly string[],
): boolean {
  return (
    author.id !== userId &&
    (mentions.isEveryone ||
      replyTo?.author.id === userId ||
      mentions.users.some(({ user }) => user.id === userId) ||
      mentions.roles.some(({ id }) => roleIds.includes(id)))
  );
}
