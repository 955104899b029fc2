import { useStore } from 'zustand';
import { createRequiredContext } from '@shared/utils/createRequiredContext';
import {
  findInteraction,
  type Interaction,
  type InteractionTracker,
} from '../services/InteractionTracker';

export const [InteractionTrackerContext, useInteractionTracker] =
  createRequiredContext<InteractionTracker>('InteractionTrackerContext');

/** Returns the unfinished interaction with `messageId`, or without it the channel's command. */
export function useInteraction(channelId: string, messageId?: string): Interaction | undefined {
  return useStore(useInteractionTracker().store, ({ interactions }) =>
    findInteraction(interactions, channelId, messageId),
  );
}
