import { createStore } from 'zustand/vanilla';
import { createHttpClient, getRequestTimeoutMs, type HttpClient } from '@shared/api/HttpClient';
import { hasFailureCode, RequestError } from '@shared/api/RequestError';
import type { Schemas } from '@shared/api/types';
import type { Device } from '@shared/device/Device';
import {
  decodeStoredValue,
  encodeStoredValue,
  type StoredFormat,
} from '@shared/storage/StoredFormat';
import { withTimeout } from '@shared/utils/withTimeout';

type Credentials = Schemas['SignInResult'];

/** Why a session ended, when the user did not simply sign out. */
type EndReason = 'revoked' | 'accountDeleted';

interface SessionState {
  isRestored: boolean;
  credentials: Credentials | null;
  endReason?: EndReason;
}

const credentialsFormat: StoredFormat<Credentials> = { name: 'session', migrations: [] };

/** Owns the tokens and the account of this device, and keeps them in the keychain. */
export class Session {
  readonly store = createStore<SessionState>(() => ({ isRestored: false, credentials: null }));
  /** Calls the routes that need no access token. */
  readonly anonymousHttp: HttpClient;
  private readonly bearerHttp: HttpClient;
  private pendingRefresh: Promise<void> | null = null;

  constructor(
    readonly apiUrl: string,
    private readonly device: Pick<Device, 'secureStorage' | 'crashReporter'>,
  ) {
    this.anonymousHttp = createHttpClient(apiUrl);
    this.bearerHttp = createHttpClient(apiUrl, () => this.getAccessToken());
  }

  /** Calls a route as the signed-in user. A rejected access token is refreshed once. */
  readonly http: HttpClient = (method, path, input) =>
    withTimeout(
      this.runWithRefresh(() => this.bearerHttp(method, path, input)),
      getRequestTimeoutMs(input),
      () => new RequestError({ code: 'timeout', message: `${method} ${path} timed out` }),
    );

  async restore(): Promise<void> {
    const secret = await this.device.secureStorage.readSecret();
    const credentials = secret === null ? null : decodeStoredValue(credentialsFormat, secret);
    this.store.setState({ isRestored: true, credentials });
  }

  async start(credentials: Credentials): Promise<void> {
    await this.device.secureStorage.writeSecret(encodeStoredValue(credentialsFormat, credentials));
    this.store.setState({ credentials });
  }

  async updateAccount(account: Schemas['Account']): Promise<void> {
    const { credentials } = this.store.getState();
    if (credentials?.account.id === account.id) {
      await this.replaceCredentials({ ...credentials, account });
    }
  }

  /** Ends the session on this device, also when the backend is unreachable. */
  async signOut(): Promise<void> {
    const { credentials } = this.store.getState();
    if (!credentials) {
      return;
    }
    await this.clearCredentials();
    const body = { refreshToken: credentials.tokens.refreshToken };
    this.anonymousHttp('post', '/auth/sign-out', { body }).catch(() => {
      this.device.crashReporter.addBreadcrumb('session', 'sign-out request failed');
    });
  }

  /** Starts the account's grace period. The backend revokes all of its sessions. */
  async deleteAccount(): Promise<void> {
    await this.http('delete', '/me', {});
    await this.clearCredentials('accountDeleted');
  }

  getAccessToken(): string {
    return this.store.getState().credentials?.tokens.accessToken ?? '';
  }

  /** Replaces `rejectedToken`. Concurrent callers share one request. */
  async refreshAccessToken(rejectedToken: string): Promise<void> {
    if (this.getAccessToken() !== rejectedToken) {
      return;
    }
    this.pendingRefresh ??= this.rotateTokens().finally(() => {
      this.pendingRefresh = null;
    });
    await this.pendingRefresh;
  }

  private async runWithRefresh<Result>(request: () => Promise<Result>): Promise<Result> {
    const accessToken = this.getAccessToken();
    const accountId = this.store.getState().credentials?.account.id;
    try {
      return await request();
    } catch (error) {
      const isSameAccount = this.store.getState().credentials?.account.id === accountId;
      if (!hasFailureCode(error, 'unauthorized') || !isSameAccount) {
        throw error;
      }
      await this.refreshAccessToken(accessToken);
      return request();
    }
  }

  private async rotateTokens(): Promise<void> {
    const refreshToken = this.store.getState().credentials?.tokens.refreshToken;
    if (refreshToken === undefined) {
      throw new RequestError({ code: 'unauthorized', message: 'the session has ended' });
    }
    // The user can sign out, or in again, while the request is in flight.
    const getUnchangedCredentials = (): Credentials | null => {
      const { credentials } = this.store.getState();
      return credentials?.tokens.refreshToken === refreshToken ? credentials : null;
    };
    try {
      const tokens = await this.anonymousHttp('post', '/auth/refresh', { body: { refreshToken } });
      const credentials = getUnchangedCredentials();
      if (credentials) {
        await this.replaceCredentials({ ...credentials, tokens });
      }
    } catch (error) {
      if (hasFailureCode(error, 'unauthorized') && getUnchangedCredentials()) {
        await this.clearCredentials('revoked');
      }
      throw error;
    }
  }

  private async replaceCredentials(credentials: Credentials): Promise<void> {
    this.store.setState({ credentials });
    await this.device.secureStorage.writeSecret(encodeStoredValue(credentialsFormat, credentials));
  }

  private async clearCredentials(endReason?: EndReason): Promise<void> {
    this.store.setState({ credentials: null, endReason });
    await this.device.secureStorage.removeSecret();
  }
}
