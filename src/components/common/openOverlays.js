import { useSyncExternalStore } from 'react';

// Counts open sheets and dialogs for ToastHost, which sits outside OverlayProvider.
const listeners = new Set();
let count = 0;

function add(change) {
  count += change;
  listeners.forEach((listener) => listener());
}

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function countAsOpen() {
  add(1);
  return () => add(-1);
}

export const useAnyOverlayOpen = () => useSyncExternalStore(subscribe, () => count > 0);
