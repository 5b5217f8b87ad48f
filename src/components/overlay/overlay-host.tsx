import { Portal, PortalProvider } from '@gorhom/portal'
import {
  createContext,
  Fragment,
  useContext,
  useEffect,
  useId,
  useReducer,
  type PropsWithChildren,
  type ReactNode,
} from 'react'
import { StyleSheet, View } from 'react-native'

const OverlayCountContext = createContext<(delta: number) => void>(() => undefined)

/**
 * Renders the `Overlay`s of its descendants above them. An overlay sees only the contexts above
 * its nearest host, so each layout that provides a context has its own host.
 */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const [overlayCount, adjustCount] = useReducer((count: number, delta: number) => count + delta, 0)
  return (
    <OverlayCountContext value={adjustCount}>
      <PortalProvider>
        <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </PortalProvider>
    </OverlayCountContext>
  )
}

export function Overlay({ children }: PropsWithChildren): ReactNode {
  const adjustCount = useContext(OverlayCountContext)
  const key = useId()
  useEffect(() => {
    adjustCount(1)
    return () => adjustCount(-1)
  }, [adjustCount])
  return (
    <Portal>
      <Fragment key={key}>{children}</Fragment>
    </Portal>
  )
}

const styles = StyleSheet.create({ content: { flex: 1 } })
