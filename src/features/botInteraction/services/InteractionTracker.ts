import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import { botLimits } from '@shared/api/botLimits';
import { type Failure, getFailure } from '@shared/api/RequestError';
import type { Schemas } from '@shared/api/types';

const MAX_REPLY_COUNT = 20;

type InteractionInput = Omit<Schemas['InteractionRequest'], 'id'>;

/** An interaction that has not succeeded. A message has at most one, as have a channel's commands. */
export interface Interaction {
  channelId: string;
  request: Schemas['InteractionRequest'];
  status: 'pending' | 'unanswered' | 'undelivered' | 'failed';
  /** Present with `undelivered` and `failed`. */
  failure?: Failure;
}

interface TrackerState {
  interactions: Interaction[];
  replies: Schemas['PrivateReply'][];
}

type SendRequest = (channelId: string, request: Schemas['InteractionRequest']) => Promise<unknown>;

/** Finds the interaction with `messageId`, or without it the command of the channel. */
export function findInteraction(
  interactions: readonly Interaction[],
  channelId: string,
  messageId?: string,
): Interaction | undefined {
  return interactions.find(
    item => item.channelId === channelId && item.request.messageId === messageId,
  );
}

/** Holds the user's interactions until their bots respond, and the private replies. */
export class InteractionTracker {
  readonly store = createStore<TrackerState>(() => ({ interactions: [], replies: [] }));
  private readonly timers = new Set<ReturnType<typeof setTimeout>>();

  constructor(private readonly sendRequest: SendRequest) {}

  startInteraction(channelId: string, input: InteractionInput): Promise<void> {
    return this.submitRequest(channelId, { ...input, id: createUuid() });
  }

  /** An undelivered request keeps its id, because the backend may have received it. */
  retryInteraction({ channelId, request, status }: Interaction): Promise<void> {
    return status === 'undelivered'
      ? this.submitRequest(channelId, request)
      : this.startInteraction(channelId, request);
  }

  endInteraction({ id, errorCode }: Schemas['InteractionEnd']): void {
    if (errorCode) {
      this.updateInteraction(id, () => ({ status: 'failed', failure: { code: errorCode } }));
    } else {
      this.dismissInteraction(id);
    }
  }

  dismissInteraction(id: string): void {
    this.store.setState(({ interactions }) => ({
      interactions: interactions.filter(({ request }) => request.id !== id),
    }));
  }

  addReply(reply: Schemas['PrivateReply']): void {
    this.dismissReply(reply.id);
    this.store.setState(({ replies }) => ({
      replies: [...replies, reply].slice(-MAX_REPLY_COUNT),
    }));
  }

  dismissReply(id: string): void {
    this.store.setState(({ replies }) => ({ replies: replies.filter(reply => reply.id !== id) }));
  }

  clearTimers(): void {
    this.timers.forEach(timer => clearTimeout(timer));
    this.timers.clear();
  }

  private async submitRequest(
    channelId: string,
    request: Schemas['InteractionRequest'],
  ): Promise<void> {
    this.store.setState(({ interactions, replies }) => {
      const previous = findInteraction(interactions, channelId, request.messageId);
      return {
        interactions: [
          ...interactions.filter(item => item !== previous),
          { channelId, request, status: 'pending' },
        ],
        replies: replies.filter(reply => reply.channelId !== channelId),
      };
    });
    try {
      await this.sendRequest(channelId, request);
    } catch (error) {
      this.failIfPending(request.id, { status: 'undelivered', failure: getFailure(error) });
      return;
    }
    const timer = setTimeout(() => {
      this.timers.delete(timer);
      this.failIfPending(request.id, { status: 'unanswered' });
    }, botLimits.interactionTimeoutMs);
    this.timers.add(timer);
  }

  private failIfPending(id: string, change: Partial<Interaction>): void {
    this.updateInteraction(id, ({ status }) => (status === 'pending' ? change : {}));
  }

  private updateInteraction(
    id: string,
    getChange: (interaction: Interaction) => Partial<Interaction>,
  ): void {
    this.store.setState(({ interactions }) => ({
      interactions: interactions.map(item =>
        item.request.id === id ? { ...item, ...getChange(item) } : item,
      ),
    }));
  }
}
