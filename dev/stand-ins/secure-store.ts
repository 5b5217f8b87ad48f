import type { SecureStore } from '@/platform/secure-store'

import { SECURE_STORE_PREFIX } from './preview-storage'

export const secureStore: SecureStore = {
  getItem: async (key) => localStorage.getItem(SECURE_STORE_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(SECURE_STORE_PREFIX + key, value),
  deleteItem: async (key) => localStorage.removeItem(SECURE_STORE_PREFIX + key),
}
