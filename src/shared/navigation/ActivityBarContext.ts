import { createContext, type ReactElement } from 'react';

/** The bar of an ongoing activity, shown above the tab bar and below each screen's header. */
export const ActivityBarContext = createContext<ReactElement | null>(null);
