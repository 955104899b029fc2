import type { Schemas } from './types';

/** The contract gives each limit a literal type, so a changed limit fails the type check here. */
export const botLimits: Omit<Schemas['BotLimits'], 'botsPerOwner' | 'botsPerServer'> = {
  botNameLength: 32,
  botDescriptionLength: 200,
  commandNameLength: 32,
  commandDescriptionLength: 100,
  cardTitleLength: 100,
  cardFieldCount: 6,
  cardFieldLength: 100,
  componentLabelLength: 40,
  buttonCount: 5,
  menuOptionCount: 25,
  flowBlockCount: 100,
  flowTextLength: 2000,
  keywordCount: 20,
  keywordLength: 100,
  interactionTimeoutMs: 6000,
};
