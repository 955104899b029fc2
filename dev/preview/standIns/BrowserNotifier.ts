import type { PushMessage } from '@shared/device/PushGateway';
import { FakeNotifier } from '@test/fakes/FakeNotifier';

/** Draws each notification over the app, as a phone's banner would appear. */
export class BrowserNotifier extends FakeNotifier {
  override show(message: PushMessage): Promise<void> {
    const id = `notification-${message.id}`;
    document.getElementById(id)?.remove();
    const banner = Object.assign(document.createElement('button'), {
      id,
      className: 'notification',
    });
    banner.append(
      Object.assign(document.createElement('strong'), { textContent: message.title }),
      message.body,
    );
    banner.onclick = () => {
      banner.remove();
      this.openMessage(message);
    };
    document.body.append(banner);
    return super.show(message);
  }
}
