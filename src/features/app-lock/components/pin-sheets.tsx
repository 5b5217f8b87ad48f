import { useState, type ReactNode } from 'react'

import { Sheet } from '@/components/overlay/sheet'
import { useFeedback } from '@/hooks/use-feedback'
import { useTranslate } from '@/i18n/use-translate'

import type { LockRecord } from '../lock-record'
import { PinPad } from './pin-pad'
import { useLockController, useWrongPinMessage } from './use-app-lock'

interface CurrentPinSheetProps {
  record: LockRecord
  onVerify(): unknown
  onClose(): void
}

/** Wrong PINs count as they do on the lock screen. */
export function CurrentPinSheet({ record, onVerify, onClose }: CurrentPinSheetProps): ReactNode {
  const t = useTranslate()
  const controller = useLockController()
  const wrongPinMessage = useWrongPinMessage(record)

  async function submitPin(pin: string): Promise<void> {
    if (!(await controller.verifyPin(pin))) return
    onClose()
    await onVerify()
  }

  return (
    <Sheet title={t('appLock.enterPin')} onClose={onClose}>
      <PinPad pinLength={record.pinLength} error={wrongPinMessage} onSubmit={submitPin} />
    </Sheet>
  )
}

export function NewPinSheet({ onClose }: { onClose(): void }): ReactNode {
  const t = useTranslate()
  const controller = useLockController()
  const { showSuccess } = useFeedback()
  const [chosenPin, setChosenPin] = useState<string | null>(null)
  const [hasMismatch, setHasMismatch] = useState(false)

  async function confirmPin(repeatedPin: string): Promise<void> {
    if (repeatedPin !== chosenPin) {
      setChosenPin(null)
      setHasMismatch(true)
      return
    }
    await controller.setPin(repeatedPin)
    showSuccess(t('appLock.pinSaved'))
    onClose()
  }

  return (
    <Sheet
      title={t(chosenPin === null ? 'appLock.choosePin' : 'appLock.repeatPin')}
      onClose={onClose}
    >
      {chosenPin === null ? (
        <PinPad error={hasMismatch ? t('appLock.mismatch') : undefined} onSubmit={setChosenPin} />
      ) : (
        <PinPad pinLength={chosenPin.length} onSubmit={confirmPin} />
      )}
    </Sheet>
  )
}
