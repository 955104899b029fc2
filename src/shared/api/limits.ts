import type { Schemas } from './types';

/** The contract gives each limit a literal type, so a changed limit fails the type check here. */
export const limits: Schemas['Limits'] = {
  playerNameLength: 64,
  voiceRoomSize: 10,
  messageLength: 4000,
  serverNameLength: 100,
  usernameMinLength: 3,
  usernameMaxLength: 32,
};
