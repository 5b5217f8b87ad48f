import { useEffect, useEffectEvent } from 'react'
import { BackHandler, Platform } from 'react-native'

import { useIsLocked } from './use-is-locked'

/** Handles Android's back button while the component is mounted; the newest one wins. */
export function useBackHandler(onBack: () => void): void {
  const isLocked = useIsLocked()
  const handleBack = useEffectEvent(() => {
    if (isLocked) return false
    onBack()
    return true
  })
  useEffect(() => {
    if (Platform.OS !== 'android') return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack())
    return () => subscription.remove()
  }, [])
}
