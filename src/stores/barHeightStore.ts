import { createStore } from 'zustand';

export type BarHeightStore = ReturnType<typeof createBarHeightStore>;

/** The measured heights of one screen's bars. As React state, each would render the screen's list again. */
export function createBarHeightStore() {
  return createStore(() => ({ footerHeight: 0, floatingHeight: 0 }));
}
