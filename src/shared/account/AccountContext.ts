import type { HttpClient } from '@shared/api/HttpClient';
import type { Schemas } from '@shared/api/types';
import type { RealtimeClient } from '@shared/realtime/RealtimeClient';
import type { AccountStorage } from '@shared/storage/AccountStorage';
import { createRequiredContext } from '@shared/utils/createRequiredContext';

/** The services that exist from sign-in to sign-out. */
export interface AccountScope {
  http: HttpClient;
  realtime: RealtimeClient;
  storage: AccountStorage;
}

/** An account that has chosen its username. */
export type CurrentUser = Schemas['Account'] & Schemas['User'];

export const [AccountScopeContext, useAccountScope] =
  createRequiredContext<AccountScope>('AccountScopeContext');

export const [CurrentUserContext, useCurrentUser] =
  createRequiredContext<CurrentUser>('CurrentUserContext');
