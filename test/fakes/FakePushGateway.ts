import type { PushGateway, PushHandler, PushMessage } from '@shared/device/PushGateway';
import { Listeners } from '@shared/utils/Listeners';

/** Emits push messages on demand. */
export class FakePushGateway implements PushGateway {
  private readonly messageListeners = new Listeners<PushMessage>();
  private readonly openListeners = new Listeners<PushMessage>();

  register(_token: string): Promise<void> {
    return Promise.resolve();
  }

  onMessage(handler: PushHandler): () => void {
    return this.messageListeners.add(handler);
  }

  onOpen(handler: PushHandler): () => void {
    return this.openListeners.add(handler);
  }

  emitMessage(message: PushMessage): void {
    this.messageListeners.notify(message);
  }

  emitMatchFound(matchId: string): void {
    this.emitMessage({
      id: matchId,
      title: 'Team found',
      body: 'Tap to join your team.',
      data: { type: 'match:found', matchId },
    });
  }

  emitNoTeamFound(): void {
    this.emitMessage({
      id: String(Date.now()),
      title: 'No team found',
      body: 'Queue again to keep looking.',
      data: { type: 'match:expired' },
    });
  }

  /** Simulates a tap on the notification of `message`. */
  openMessage(message: PushMessage): void {
    this.openListeners.notify(message);
  }
}
