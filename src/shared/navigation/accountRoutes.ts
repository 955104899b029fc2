import type { Schemas } from '@shared/api/types';

/** An emailed code, or the result of a social sign-in. */
export type SignInProof = { email: string; code: string } | Schemas['BrowserFlowResult'];

export type AccountRoutes = {
  RestoreAccount: { proof: SignInProof; erasesAt: string };
  EditProfile: undefined;
  UserProfile: { userId: string };
  LinkedAccounts: undefined;
  NotificationSettings: undefined;
  Devices: undefined;
  DeleteAccount: undefined;
};
