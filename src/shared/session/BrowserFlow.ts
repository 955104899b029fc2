import { RequestError } from '@shared/api/RequestError';
import type { Schemas } from '@shared/api/types';
import type { Device } from '@shared/device/Device';
import {
  decodeStoredValue,
  encodeStoredValue,
  type StoredFormat,
} from '@shared/storage/StoredFormat';

interface PendingFlow<Provider> {
  id: string;
  verifier: string;
  provider: Provider;
}

/** What the browser brought back, with the provider that was passed to `open`. */
export type FlowOutcome<Provider> = { provider: Provider } & (
  { result: Schemas['BrowserFlowResult'] } | { error: RequestError }
);

/**
 * An OAuth authorization in the system browser. The verifier is stored, because the system can end
 * the app's process while the browser is open.
 */
export class BrowserFlow<Provider extends string> {
  private readonly format: StoredFormat<PendingFlow<Provider>>;
  /** A URL can arrive both as the launch URL and as an event. */
  private lastUrl?: string;

  /** Flows with the same `name` replace each other. */
  constructor(
    name: string,
    private readonly device: Pick<Device, 'browser' | 'storage'>,
  ) {
    this.format = { name: `browser-flow/${name}`, migrations: [] };
  }

  async open(
    provider: Provider,
    { id, verifier, authorizationUrl }: Schemas['BrowserFlow'],
  ): Promise<void> {
    const pendingFlow = encodeStoredValue(this.format, { id, verifier, provider });
    await this.device.storage.setItem(this.format.name, pendingFlow);
    await this.device.browser.open(authorizationUrl);
  }

  /** Ends the pending flow if `url` is its return URL. Any other URL resolves to undefined. */
  async consumeUrl(url: string): Promise<FlowOutcome<Provider> | undefined> {
    const { browser, storage } = this.device;
    if (!url.startsWith(browser.returnUrl) || url === this.lastUrl) {
      return undefined;
    }
    this.lastUrl = url;
    const encoded = await storage.getItem(this.format.name);
    const pendingFlow = encoded === null ? undefined : decodeStoredValue(this.format, encoded);
    // A browser can append the fragment of an earlier redirect.
    const query = new URLSearchParams(/\?([^#]*)/.exec(url)?.[1] ?? '');
    if (pendingFlow?.id !== query.get('flow')) {
      return undefined;
    }
    await storage.removeMany([this.format.name]);

    const { provider, verifier } = pendingFlow;
    const code = query.get('code');
    if (code !== null) {
      return { provider, result: { code, verifier } };
    }
    const isDenied = query.get('error') === 'authorization_denied';
    const error = new RequestError({
      code: isDenied ? 'authorization_denied' : 'authorization_failed',
      message: `${this.format.name} returned without a code`,
    });
    return { provider, error };
  }
}
