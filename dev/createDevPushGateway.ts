import { FakePushGateway } from '@test/fakes/FakePushGateway';

/** Exposes the fake as the global `pushGateway`, so that a debugger console can emit messages. */
export function createDevPushGateway(): FakePushGateway {
  const pushGateway = new FakePushGateway();
  Object.assign(globalThis, { pushGateway });
  return pushGateway;
}
