import type { Notifier } from '@shared/device/Notifier';
import type { PushMessage } from '@shared/device/PushGateway';
import { FakePushGateway } from '@test/fakes/FakePushGateway';

const POLL_INTERVAL_MS = 2000;

/** Collects the messages that the dev backend has queued for this device. */
export class DevPushGateway extends FakePushGateway {
  private timer?: ReturnType<typeof setInterval>;

  constructor(
    private readonly apiUrl: string,
    private readonly notifier: Notifier,
  ) {
    super();
    // A debugger console can call pushGateway.emitMatchFound(id) and pushGateway.emitNoTeamFound().
    Object.assign(globalThis, { pushGateway: this });
  }

  override async register(token: string): Promise<void> {
    await super.register(token);
    // The operating system would have shown the messages that arrived while the app was closed.
    for (const message of await this.collectMessages(token)) {
      await this.notifier.show(message, 'Push');
    }
    clearInterval(this.timer);
    this.timer = setInterval(() => {
      void this.collectMessages(token).then(messages =>
        messages.forEach(message => this.emitMessage(message)),
      );
    }, POLL_INTERVAL_MS);
  }

  private collectMessages(token: string): Promise<PushMessage[]> {
    return fetch(`${this.apiUrl}/dev/push/${token}`, { method: 'POST' })
      .then(response => response.json() as Promise<PushMessage[]>)
      .catch(() => []);
  }
}
