import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useAccountScope } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { findCommand, parseCommandInput } from '../commands';
import { useInteractionTracker } from './useInteraction';

export interface Commands {
  suggestions: Schemas['ChannelCommand'][];
  /** The draft may be a command that has not loaded, so it must not be sent as a message. */
  isUnresolved: boolean;
  /** Present when the draft is unresolved because the commands failed to load. */
  retry?: () => void;
  preferBot: (botId: string) => void;
  /** Runs `content` and returns true if it is a command of this channel. */
  runCommand: (content: string) => boolean;
}

/** The bot commands that match the composer's `draftText`. */
export function useCommands(channel: Schemas['Channel'], draftText: string): Commands {
  const { http } = useAccountScope();
  const tracker = useInteractionTracker();
  const [preferredBotId, preferBot] = useState<string>();
  const input = channel.type === 'text' ? parseCommandInput(draftText) : undefined;
  const query = useQuery({
    queryKey: ['commands', channel.id],
    queryFn: () =>
      http('get', '/channels/{channelId}/commands', { path: { channelId: channel.id } }),
    enabled: input !== undefined,
    // Each draft that starts with a slash fetches the current list.
    staleTime: 0,
  });
  const commands = query.data?.items ?? [];
  const command = input && findCommand(commands, input.name, preferredBotId);
  const isUnresolved = input !== undefined && !command && (query.isFetching || !query.data);

  function listSuggestions(): Schemas['ChannelCommand'][] {
    if (input && input.text === undefined) {
      return commands.filter(({ name }) => name.startsWith(input.name));
    }
    return command ? [command] : [];
  }

  function runCommand(content: string): boolean {
    if (command) {
      void tracker.startInteraction(channel.id, {
        type: 'command',
        botId: command.bot.id,
        command: command.name,
        text: parseCommandInput(content)?.text,
      });
    }
    return command !== undefined;
  }

  return {
    suggestions: listSuggestions(),
    isUnresolved,
    retry: isUnresolved && query.isError ? () => void query.refetch() : undefined,
    preferBot,
    runCommand,
  };
}
