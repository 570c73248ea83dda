import type { TokenStore } from '@/lib/services/token-store';

const STORAGE_KEY = 'wardline.session';

export const browserTokenStore: TokenStore = {
  read: async () => JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null'),
  write: async (session) => localStorage.setItem(STORAGE_KEY, JSON.stringify(session)),
  clear: async () => localStorage.removeItem(STORAGE_KEY),
};
