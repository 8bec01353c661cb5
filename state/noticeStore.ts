import { debounce } from 'es-toolkit/function';
import { createStore } from 'zustand/vanilla';

import { SECOND_MS } from '@/core/time';

const NOTICE_DURATION_MS = 4 * SECOND_MS;

interface NoticeState {
  /** The text of the toast that is showing. */
  notice?: string;
  showNotice(notice: string): void;
  clearNotice(): void;
}

export function createNoticeStore() {
  return createStore<NoticeState>((set) => {
    const clearNotice = () => set({ notice: undefined });
    const scheduleClear = debounce(clearNotice, NOTICE_DURATION_MS);
    return {
      clearNotice,
      showNotice(notice) {
        set({ notice });
        scheduleClear();
      },
    };
  });
}

export type NoticeStore = ReturnType<typeof createNoticeStore>;
