import { sortBy } from 'es-toolkit'
import type { RefObject } from 'react'
import { Keyboard, type TextInput, type View } from 'react-native'

/** Leaves the previous field visible above the one that is scrolled to. */
const SCROLL_MARGIN = 72

export interface RegisteredField {
  frameRef: RefObject<View | null>
  inputRef?: RefObject<TextInput | null>
  hasError: boolean
}

export interface Scrollable {
  scrollTo(options: { y: number }): void
}

export interface FieldRegistry {
  /** Returns the function that unregisters `field`. */
  registerField(field: RegisteredField): () => void
  focusNextInput(currentInput: TextInput | null): Promise<void>
  revealFirstError(): Promise<void>
  revealFocusedInput(): Promise<void>
}

export function createFieldRegistry(
  contentRef: RefObject<View | null>,
  scrollRef: RefObject<Scrollable | null>,
): FieldRegistry {
  const fields = new Set<RegisteredField>()

  /** Fields can mount in any order, so their order on the screen is measured. */
  async function listVisibleFields(): Promise<(RegisteredField & FieldLayout)[]> {
    const measured = await Promise.all(
      [...fields].map(async (field) => ({
        ...field,
        ...(await measureField(field.frameRef.current, contentRef.current)),
      })),
    )
    return sortBy(
      measured.filter((field) => field.height > 0),
      ['y', 'x'],
    )
  }

  async function revealField(isTarget: (field: RegisteredField) => boolean): Promise<void> {
    const field = (await listVisibleFields()).find(isTarget)
    if (!field) return
    // Focusing scrolls too, and would interrupt a scroll that had already started.
    field.inputRef?.current?.focus()
    scrollRef.current?.scrollTo({ y: Math.max(0, field.y - SCROLL_MARGIN) })
  }

  return {
    registerField(field) {
      fields.add(field)
      return () => fields.delete(field)
    },
    async focusNextInput(currentInput) {
      const inputs = (await listVisibleFields()).flatMap((field) => field.inputRef?.current ?? [])
      const nextInput = inputs[inputs.findIndex((input) => input === currentInput) + 1]
      if (nextInput) nextInput.focus()
      else Keyboard.dismiss()
    },
    revealFirstError: () => revealField((field) => field.hasError),
    revealFocusedInput: () => revealField((field) => field.inputRef?.current?.isFocused() === true),
  }
}

interface FieldLayout {
  x: number
  y: number
  height: number
}

function measureField(frame: View | null, content: View | null): Promise<FieldLayout> {
  return new Promise((resolve) => {
    const resolveHidden = (): void => resolve({ x: 0, y: 0, height: 0 })
    if (!frame || !content) return resolveHidden()
    frame.measureLayout(content, (x, y, _width, height) => resolve({ x, y, height }), resolveHidden)
  })
}
