import { createStore } from 'zustand/vanilla';
import type { Schemas } from '@shared/api/types';

/** How often a typing user repeats the event. */
export const TYPING_INTERVAL_MS = 3000;
const TYPING_EXPIRY_MS = 2 * TYPING_INTERVAL_MS;

/** Tracks who is typing. An entry ends with its user's message or after a missed repeat. */
export class TypingTracker {
  readonly store = createStore<readonly Schemas['Typing'][]>(() => []);
  private readonly expiryTimers = new Map<string, ReturnType<typeof setTimeout>>();

  add(typing: Schemas['Typing']): void {
    const key = getKey(typing);
    if (!this.expiryTimers.has(key)) {
      this.store.setState(entries => [...entries, typing], true);
    }
    clearTimeout(this.expiryTimers.get(key));
    this.expiryTimers.set(
      key,
      setTimeout(() => this.remove(typing), TYPING_EXPIRY_MS),
    );
  }

  remove(typing: Schemas['Typing']): void {
    const key = getKey(typing);
    clearTimeout(this.expiryTimers.get(key));
    if (this.expiryTimers.delete(key)) {
      this.store.setState(entries => entries.filter(entry => getKey(entry) !== key), true);
    }
  }

  clear(): void {
    this.store.getState().forEach(typing => this.remove(typing));
  }
}

function getKey({ channelId, user }: Schemas['Typing']): string {
  return `${channelId}/${user.id}`;
}
