import { API_URL } from './ApiUser';

/** Advances the backend's clock by a Go duration, such as `30m`. Resolves to the new time. */
export async function advanceClock(duration: string) {
  const response = await fetch(`${API_URL}/dev/clock?advance=${duration}`, { method: 'POST' });
  return new Date(await response.json());
}
