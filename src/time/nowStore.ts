import { create } from 'zustand';

export const useNowStore = create<{ now: Date }>(() => ({ now: new Date() }));

/** The current time, renewed each minute and on return to the foreground. */
export function useNow(): Date {
  return useNowStore(state => state.now);
}
