import { useRef, useState, type ReactNode } from 'react'
import type { TextInput } from 'react-native'

import { InputBox } from '@/components/form/input-box'
import { Icon } from '@/components/ui/icon'
import { IconButton } from '@/components/ui/icon-button'
import { useTranslate } from '@/i18n/use-translate'
import { MAX_SHORT_TEXT_LENGTH } from '@/lib/field-schemas'

interface TypedCodeFieldProps {
  onSubmit(code: string): void
  autoFocus: boolean
  /** Otherwise the on-screen keyboard opens only on a tap, so that it leaves the camera in view. */
  opensKeyboard: boolean
}

/** Keeps the focus, because a Bluetooth scanner is a keyboard that types a code and Enter. */
export function TypedCodeField({
  onSubmit,
  autoFocus,
  opensKeyboard,
}: TypedCodeFieldProps): ReactNode {
  const t = useTranslate()
  const inputRef = useRef<TextInput>(null)
  const [text, setText] = useState('')
  const [wasTapped, setWasTapped] = useState(false)

  function submitCode(code: string): void {
    setText('')
    inputRef.current?.focus()
    onSubmit(code)
  }

  return (
    <InputBox
      ref={inputRef}
      autoFocus={autoFocus}
      aria-label={t('scanner.typeCode')}
      placeholder={t('scanner.typeCode')}
      value={text}
      onChangeText={setText}
      // A scanner types faster than React renders, so `text` can lack its last characters.
      onSubmitEditing={({ nativeEvent }) => submitCode(nativeEvent.text)}
      onPressIn={() => setWasTapped(true)}
      showSoftInputOnFocus={opensKeyboard || wasTapped}
      submitBehavior="submit"
      blurOnSubmit={false}
      enterKeyHint="go"
      autoCapitalize="characters"
      autoCorrect={false}
      maxLength={MAX_SHORT_TEXT_LENGTH}
      prefix={<Icon name="keypad-outline" size={20} color="mutedForeground" />}
      trailing={
        text !== '' && (
          <IconButton
            icon="arrow-forward"
            label={t('scanner.submitCode')}
            color="primary"
            onPress={() => submitCode(text)}
          />
        )
      }
    />
  )
}
