import { useEffect, useEffectEvent } from 'react';
import { useAccountScope } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';

/** Calls `handler` for each event `name`. Mount each subscription once, not per screen. */
export function useRealtimeEvent<Name extends keyof Schemas['BackendEvents']>(
  name: Name,
  handler: (payload: Schemas['BackendEvents'][Name]) => void,
): void {
  const { realtime } = useAccountScope();
  const handleEvent = useEffectEvent(handler);
  useEffect(
    () =>
      realtime.on(name, payload => {
        handleEvent(payload);
      }),
    [realtime, name],
  );
}

/** Calls `handler` for each batch of `message:new` events, oldest first. */
export function useNewMessages(handler: (messages: Schemas['Message'][]) => void): void {
  const { realtime } = useAccountScope();
  const handleMessages = useEffectEvent(handler);
  useEffect(() => realtime.onNewMessages(messages => handleMessages(messages)), [realtime]);
}
