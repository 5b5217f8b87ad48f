import { createContext } from 'react'
import { useStore } from 'zustand'

import { useRequiredContext } from '@/hooks/use-required-context'

import type { DeviceSettings, DeviceSettingsStore } from '../device-settings'

export const DeviceSettingsContext = createContext<DeviceSettingsStore | null>(null)

export function useDeviceSettings(): [DeviceSettings, (changes: Partial<DeviceSettings>) => void] {
  const store = useRequiredContext(DeviceSettingsContext, 'DeviceSettingsContext')
  return [useStore(store), store.setState]
}
