import type { Page, WebSocketRoute } from '@playwright/test';
import { API_URL } from './ApiUser';

/** Disturbs the traffic between one page and the backend. The app itself still loads. */
export class NetworkFaults {
  /** Frames from the backend that match are not delivered. */
  droppedFramePattern: RegExp | null = null;
  readonly sentFrames: string[] = [];
  readonly receivedFrames: string[] = [];
  private isReachable = true;
  private readonly sockets = new Set<WebSocketRoute>();

  constructor(private readonly page: Page) {}

  /** Call it before the page loads. */
  async install() {
    await this.page.route(`${API_URL}/**`, route =>
      this.isReachable ? route.fallback() : route.abort(),
    );
    await this.page.routeWebSocket(/socket\.io/, socket => {
      if (!this.isReachable) {
        // An unreachable host raises an error, which Playwright cannot. An invalid frame raises one too.
        // After a plain close, socket.io-client would wait for its connection timeout.
        socket.send('unreachable');
        return socket.close();
      }
      this.sockets.add(socket);
      const backend = socket.connectToServer();
      socket.onMessage(frame => {
        this.sentFrames.push(String(frame));
        backend.send(frame);
      });
      backend.onMessage(frame => {
        this.receivedFrames.push(String(frame));
        if (!this.droppedFramePattern?.test(String(frame))) {
          socket.send(frame);
        }
      });
    });
  }

  async cutConnection() {
    this.isReachable = false;
    await Promise.all([...this.sockets].map(socket => socket.close()));
    this.sockets.clear();
  }

  restoreConnection() {
    this.isReachable = true;
  }

  /** Leaves the HTTP requests whose URL matches `pattern` unanswered. */
  async stallRequests(pattern: RegExp) {
    await this.page.route(pattern, () => {});
  }
}
