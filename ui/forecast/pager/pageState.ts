import { createContext } from 'react';

interface PageState {
  /** `false` for a page that is rendered but has no layout and no native views. */
  isLaidOut: boolean;
  /** `true` from shortly after a switch to this page. Work that its first frame can skip waits. */
  isSettled: boolean;
}

export const PageStateContext = createContext<PageState>({ isLaidOut: true, isSettled: true });
