import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 250;
const MAX_SEARCH_LENGTH = 100;

interface SearchText {
  text: string;
  setText: (text: string) => void;
  /** The cleaned text, once typing has paused. */
  search: string;
}

export function useSearchText(): SearchText {
  const [text, setText] = useState('');
  const [search, setSearch] = useState('');
  useEffect(() => {
    const timer = setTimeout(
      () => setSearch(Array.from(text.trim()).slice(0, MAX_SEARCH_LENGTH).join('')),
      DEBOUNCE_MS,
    );
    return () => clearTimeout(timer);
  }, [text]);
  return { text, setText, search };
}
