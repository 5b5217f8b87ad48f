import { createContext, useEffect, useRef, useState, type ReactNode, type RefObject } from 'react'
import { View, type ViewProps } from 'react-native'
import { KeyboardEvents } from 'react-native-keyboard-controller'

import { createFieldRegistry, type FieldRegistry, type Scrollable } from './field-registry'

export const FieldRegistryContext = createContext<FieldRegistry | null>(null)

/** The content of a scroll view whose fields share a Next key and scroll into view. */
export function FieldScope({
  scrollRef,
  ...props
}: ViewProps & { scrollRef: RefObject<Scrollable | null> }): ReactNode {
  const contentRef = useRef<View>(null)
  // eslint-disable-next-line react-hooks/refs -- the registry reads the refs only in event handlers
  const [registry] = useState(() => createFieldRegistry(contentRef, scrollRef))

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', registry.revealFocusedInput)
    return () => subscription.remove()
  }, [registry])

  return (
    <FieldRegistryContext value={registry}>
      <View ref={contentRef} collapsable={false} {...props} />
    </FieldRegistryContext>
  )
}
