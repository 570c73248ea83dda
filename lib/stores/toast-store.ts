import { create } from 'zustand';

export interface Toast {
  kind: 'success' | 'error' | 'info';
  message: string;
}

interface ToastState {
  toast: Toast | null;
  /** Mounted hosts, bottom to top. Only the last one draws, so an open sheet never covers a toast. */
  hostIds: string[];
  showToast: (toast: Toast) => void;
  hideToast: () => void;
  /** Returns the function that unregisters the host. */
  registerHost: (hostId: string) => () => void;
}

export const useToastStore = create<ToastState>()((set) => ({
  toast: null,
  hostIds: [],
  showToast: (toast) => set({ toast }),
  hideToast: () => set({ toast: null }),
  registerHost: (hostId) => {
    set(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () => set(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
  },
}));
