import { createContext, useContext, useEffect, useRef, type RefObject } from 'react'
import type { TextInput } from 'react-native'

export const SheetOpenedContext = createContext(false)

/**
 * Focuses the input that gets the returned ref once its sheet has slid in. Earlier, as with
 * `autoFocus`, the input is still off the screen and focusing it shifts the sheet.
 */
export function useSheetFocus(shouldFocus: boolean): RefObject<TextInput | null> {
  const hasOpened = useContext(SheetOpenedContext)
  const inputRef = useRef<TextInput>(null)
  useEffect(() => {
    if (hasOpened && shouldFocus) inputRef.current?.focus()
  }, [hasOpened, shouldFocus])
  return inputRef
}
