import type { Schemas } from '@shared/api/types';
import { normalizeIdentifier } from '@shared/utils/text';

type Command = Schemas['ChannelCommand'];

interface CommandInput {
  name: string;
  /** What follows the name. It is undefined while the name is being typed. */
  text?: string;
}

/** Splits `/name text`. Returns undefined when `content` cannot be a command. */
export function parseCommandInput(content: string): CommandInput | undefined {
  const [, word = '', text] = /^\s*(\S+)(?:\s([^]*))?$/.exec(content) ?? [];
  const name = /^\/([a-z0-9_-]*)$/.exec(normalizeIdentifier(word).toLowerCase())?.[1];
  return name === undefined ? undefined : { name, text: text?.trim() };
}

/** Finds the command `name`. When several bots have it, that of `preferredBotId` wins. */
export function findCommand(
  commands: readonly Command[],
  name: string,
  preferredBotId?: string,
): Command | undefined {
  const matches = commands.filter(command => command.name === name);
  return matches.find(({ bot }) => bot.id === preferredBotId) ?? matches[0];
}
