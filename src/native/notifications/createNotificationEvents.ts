import notifee, { type Event } from 'react-native-notify-kit';
import { Listeners } from '@shared/utils/Listeners';

/** The library accepts one background handler, so call this once and share the result. */
export function createNotificationEvents(): Listeners<Event> {
  const events = new Listeners<Event>();
  notifee.onForegroundEvent(event => events.notify(event));
  notifee.onBackgroundEvent(event => Promise.resolve(events.notify(event)));
  return events;
}
