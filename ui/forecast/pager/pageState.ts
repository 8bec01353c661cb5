import { createContext } from 'react';

interface PageState {
  /** `true` from shortly after a switch to this page until shortly after the next switch. */
  isActive: boolean;
  /** `true` for the active page and its neighbors. Other pages omit what is out of view. */
  isComplete: boolean;
}

export const PageStateContext = createContext<PageState>({ isActive: true, isComplete: true });
