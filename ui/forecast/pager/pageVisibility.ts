import { createContext } from 'react';

/**
 * - `shown`: the selected place.
 * - `adjacent`: drawn beside it, ready for a swipe.
 * - `hidden`: rendered, but neither laid out nor drawn.
 */
export type PageVisibility = 'shown' | 'adjacent' | 'hidden';

export const PageVisibilityContext = createContext<PageVisibility>('shown');
