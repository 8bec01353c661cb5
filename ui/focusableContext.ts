import { createContext } from 'react';

/** `false` takes the controls of an off-screen page out of the keyboard's tab order. */
export const FocusableContext = createContext(true);
