import { useEffect, type PropsWithChildren, type ReactNode } from 'react'
import { AppState, StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { IsLockedContext } from '@/hooks/use-is-locked'
import { useServices } from '@/hooks/use-services'
import { createStyles } from '@/theme/theme'

import { readClocks } from '../background-timeout'
import { LockScreen } from './lock-screen'
import { useLockController } from './use-app-lock'

/** Covers `children` without unmounting them, so a bill that is being typed survives the lock. */
export function LockGate({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles()
  const { record, isLocked, backgroundStart } = useStore(useLockController().state)
  useBackgroundTracking()
  useScreenPrivacy(record !== null)

  // A returning app draws its last frame before JavaScript can lock it, so that frame is covered.
  const isCovered = record !== null && (isLocked || backgroundStart !== null)
  return (
    <>
      <View aria-hidden={isLocked} collapsable={false} style={styles.content}>
        <IsLockedContext value={isLocked}>{children}</IsLockedContext>
      </View>
      {isCovered && (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>
          {isLocked && <LockScreen record={record} />}
        </View>
      )}
    </>
  )
}

function useBackgroundTracking(): void {
  const { uptime } = useServices()
  const controller = useLockController()
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'background') controller.enterBackground(readClocks(uptime))
      if (status === 'active') controller.enterForeground(readClocks(uptime))
    })
    return () => subscription.remove()
  }, [controller, uptime])
}

function useScreenPrivacy(isEnabled: boolean): void {
  const { crashReporter, screenPrivacy } = useServices()
  useEffect(() => {
    if (!isEnabled) return
    screenPrivacy.enableProtection().catch(crashReporter.reportError)
    return () => void screenPrivacy.disableProtection().catch(crashReporter.reportError)
  }, [isEnabled, crashReporter, screenPrivacy])
}

const useStyles = createStyles((colors) => ({
  content: { flex: 1 },
  cover: { backgroundColor: colors.navigationBackground },
}))
