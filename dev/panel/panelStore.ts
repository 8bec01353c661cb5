import { create } from 'zustand';

export const usePanelStore = create(() => ({ isOpen: false }));

export const openPanel = () => usePanelStore.setState({ isOpen: true });

export const closePanel = () => usePanelStore.setState({ isOpen: false });
