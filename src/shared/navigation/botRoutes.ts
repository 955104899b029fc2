import type { Schemas } from '@shared/api/types';

/** `serverId` is the server from which the user came, where the bot is offered first. */
type OwnBotParams = { botId: string; serverId?: string };

export type BotRoutes = {
  MyBots: undefined;
  CreateBot: { serverId?: string; template?: Schemas['BotTemplate'] } | undefined;
  OwnBot: OwnBotParams;
  EditBot: { botId: string };
  BotBuilder: OwnBotParams;
  FlowRuns: { botId: string };
  ServerBots: { serverId: string };
  BotDirectory: { serverId: string };
  BotConsent: { serverId: string; botId: string };
};
