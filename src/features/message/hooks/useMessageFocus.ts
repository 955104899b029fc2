import { useEffect, useState } from 'react';

const HIGHLIGHT_DURATION_MS = 5000;

interface MessageFocus {
  /** The message around which the history is loaded. */
  anchorId: string | undefined;
  setAnchorId: (messageId: string | undefined) => void;
  /** Resets itself after a few seconds. */
  highlightedId: string | undefined;
  setHighlightedId: (messageId: string) => void;
}

/** The target of the last jump. A change of `focusedMessageId` is a jump too. */
export function useMessageFocus(focusedMessageId: string | undefined): MessageFocus {
  const [appliedId, setAppliedId] = useState(focusedMessageId);
  const [anchorId, setAnchorId] = useState(focusedMessageId);
  const [highlightedId, setHighlightedId] = useState(focusedMessageId);
  if (appliedId !== focusedMessageId) {
    setAppliedId(focusedMessageId);
    setAnchorId(focusedMessageId);
    setHighlightedId(focusedMessageId);
  }

  useEffect(() => {
    if (highlightedId === undefined) {
      return undefined;
    }
    const timer = setTimeout(() => setHighlightedId(undefined), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [highlightedId]);

  return { anchorId, setAnchorId, highlightedId, setHighlightedId };
}
