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

export const communityLimits: Schemas['CommunityLimits'] = {
  nameLength: 100,
  topicLength: 1024,
  nicknameLength: 32,
  reasonLength: 500,
  buttonLabelLength: 40,
  muteDays: 365,
  iconBytes: 10485760,
  banBatchSize: 100,
};

export const attachmentLimits: Pick<
  Schemas['MessagingLimits'],
  'attachmentBytes' | 'attachmentsPerMessage' | 'imagePixels'
> = {
  attachmentBytes: 26214400,
  attachmentsPerMessage: 10,
  imagePixels: 50000000,
};
