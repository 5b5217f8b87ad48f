import { useContext, useRef, type ReactNode } from 'react'
import { Platform } from 'react-native'

import { FieldFrame, type FieldFrameProps } from './field-frame'
import { FieldRegistryContext } from './field-scope'
import { InputBox, type InputBoxProps } from './input-box'

const DECIMAL = { keyboardType: 'decimal-pad', selectTextOnFocus: true } as const

const INPUT_KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  multiline: { multiline: true, submitBehavior: 'newline', enterKeyHint: 'enter' },
  email: { keyboardType: 'email-address', autoCapitalize: 'none', autoCorrect: false },
  phone: { keyboardType: 'phone-pad', prefix: '+91' },
  integer: { keyboardType: 'number-pad', selectTextOnFocus: true },
  decimal: DECIMAL,
  money: { ...DECIMAL, prefix: '₹' },
  percent: { ...DECIMAL, suffix: '%' },
  // The decimal pad has no minus key.
  signedDecimal: {
    ...DECIMAL,
    keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
  },
} satisfies Record<string, InputBoxProps>

export interface TextFieldProps extends FieldFrameProps, Omit<InputBoxProps, 'ref' | 'isInvalid'> {
  /** Selects the keyboard, capitalisation and prefix. */
  kind?: keyof typeof INPUT_KINDS
}

export function TextField({
  kind = 'text',
  label,
  isLabelHidden,
  hint,
  error,
  submitCount,
  flex,
  ...props
}: TextFieldProps): ReactNode {
  const registry = useContext(FieldRegistryContext)
  const inputRef = useRef(null)
  return (
    <FieldFrame {...{ label, isLabelHidden, hint, error, submitCount, flex }} inputRef={inputRef}>
      <InputBox
        ref={inputRef}
        aria-label={label}
        isInvalid={error !== undefined}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => registry?.focusNextInput(inputRef.current)}
        {...INPUT_KINDS[kind]}
        {...props}
      />
    </FieldFrame>
  )
}
