import { createContext, useContext } from 'react'

export const IsLockedContext = createContext(false)

/** True while the calling component is mounted behind the lock screen. */
export function useIsLocked(): boolean {
  return useContext(IsLockedContext)
}
