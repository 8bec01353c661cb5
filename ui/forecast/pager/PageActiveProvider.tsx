import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { FocusableContext } from '../../focusableContext';
import type { ActivePlaceStore } from './activePlaceStore';
import { PageActiveContext } from './pageState';

interface PageActiveProviderProps {
  placeId: string;
  store: ActivePlaceStore;
  children: ReactNode;
}

export function PageActiveProvider({ placeId, store, children }: PageActiveProviderProps) {
  const isActive = useStore(store, (activeId) => activeId === placeId);
  return (
    <PageActiveContext value={isActive}>
      <FocusableContext value={isActive}>{children}</FocusableContext>
    </PageActiveContext>
  );
}
