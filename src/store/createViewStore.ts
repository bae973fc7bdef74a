import {createStore} from 'zustand';
import type {MapCamera} from '@/shared/lib/mapProjection';

const NOTICE_DURATION_MS = 5000;

interface NoticeUndo {
  /** The log entry that `revert` changes. */
  entryId: string;
  revert: () => void;
}

export interface ViewState {
  notice: {message: string; undo?: NoticeUndo; expiresAt: number} | null;
  /** The main map's camera; null until the map has mounted. */
  camera: MapCamera | null;
  isOnline: boolean;
}

export type ViewStore = ReturnType<typeof createViewStore>;

/** State that is shared between screens and is not stored. */
export function createViewStore() {
  const store = createStore<ViewState>(() => ({
    notice: null,
    camera: null,
    isOnline: true,
  }));
  let noticeTimer: ReturnType<typeof setTimeout> | undefined;

  function dismissNotice() {
    clearTimeout(noticeTimer);
    store.setState({notice: null});
  }

  function showNotice(message: string, undo?: NoticeUndo) {
    clearTimeout(noticeTimer);
    noticeTimer = setTimeout(dismissNotice, NOTICE_DURATION_MS);
    const expiresAt = Date.now() + NOTICE_DURATION_MS;
    store.setState({notice: {message, undo, expiresAt}});
  }

  /** Timers pause in the background, so the deadline is also checked by clock. */
  function dismissExpiredNotice() {
    const {notice} = store.getState();
    if (notice && Date.now() >= notice.expiresAt) {
      dismissNotice();
    }
  }

  function undoNotice() {
    dismissExpiredNotice();
    const undo = store.getState().notice?.undo;
    dismissNotice();
    undo?.revert();
  }

  return {
    ...store,
    showNotice,
    dismissNotice,
    dismissExpiredNotice,
    undoNotice,
  };
}
