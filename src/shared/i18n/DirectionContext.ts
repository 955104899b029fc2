import { createContext } from 'react';

export type LayoutDirection = 'ltr' | 'rtl';

/** The direction of the interface's language. */
export const DirectionContext = createContext<LayoutDirection>('ltr');
