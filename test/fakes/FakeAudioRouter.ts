import type { AudioRoute, AudioRouter, AudioRoutes } from '@shared/device/Telephony';

/** Records the selected route of a phone without a headset. */
export class FakeAudioRouter implements AudioRouter {
  /** Null while stopped. */
  routes: AudioRoutes | null = null;
  private listener?: (routes: AudioRoutes) => void;

  start(listener: (routes: AudioRoutes) => void): void {
    this.listener = listener;
    this.setRoutes({ available: ['speaker', 'earpiece'], selected: 'speaker' });
  }

  selectRoute(route: AudioRoute): void {
    this.setRoutes({ available: this.routes?.available ?? [], selected: route });
  }

  stop(): void {
    this.routes = null;
  }

  setRoutes(routes: AudioRoutes): void {
    this.routes = routes;
    this.listener?.(routes);
  }
}
