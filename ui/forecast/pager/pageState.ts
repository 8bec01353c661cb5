import { createContext } from 'react';

/** `true` from shortly after a switch to this page until shortly after the next switch. */
export const PageActiveContext = createContext(false);

/** `true` once the page is active or scrolled. Until then it omits what is out of view. */
export const PageCompleteContext = createContext(false);
