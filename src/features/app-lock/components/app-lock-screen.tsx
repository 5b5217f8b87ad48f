import { useState, type ReactNode } from 'react'

import { EmptyState } from '@/components/data/empty-state'
import { ListRow } from '@/components/data/list-row'
import { SwitchField } from '@/components/form/switch-field'
import { Screen } from '@/components/layout/screen'
import { ScrollContent } from '@/components/layout/scroll-content'
import { Card, RowCard } from '@/components/ui/card'
import { IconTile } from '@/components/ui/icon-tile'
import { Text } from '@/components/ui/text'
import { useFeedback } from '@/hooks/use-feedback'
import { useTranslate } from '@/i18n/use-translate'

import type { LockRecord } from '../lock-record'
import { CurrentPinSheet, NewPinSheet } from './pin-sheets'
import { useHasBiometrics, useLockController, useLockRecord } from './use-app-lock'

export function AppLockScreen(): ReactNode {
  const t = useTranslate()
  const record = useLockRecord()
  const [isChoosingPin, setIsChoosingPin] = useState(false)
  return (
    <Screen title={t('appLock.title')}>
      <ScrollContent>
        {record ? (
          <LockOptions record={record} onChangePin={() => setIsChoosingPin(true)} />
        ) : (
          <EmptyState
            icon="lock-closed-outline"
            title={t('appLock.offTitle')}
            message={t('appLock.description')}
            action={{
              label: t('appLock.setPin'),
              icon: 'keypad-outline',
              onPress: () => setIsChoosingPin(true),
            }}
          />
        )}
      </ScrollContent>
      {isChoosingPin && <NewPinSheet onClose={() => setIsChoosingPin(false)} />}
    </Screen>
  )
}

interface LockOptionsProps {
  record: LockRecord
  onChangePin(): void
}

function LockOptions({ record, onChangePin }: LockOptionsProps): ReactNode {
  const t = useTranslate()
  const controller = useLockController()
  const hasBiometrics = useHasBiometrics()
  const { showSuccess, showError } = useFeedback()

  /** Each of these could let someone else in, so it runs only after the current PIN. */
  const protectedActions = {
    changePin: onChangePin,
    allowBiometrics: () => controller.setBiometricsAllowed(true),
    async removePin() {
      await controller.removePin()
      showSuccess(t('appLock.turnedOff'))
    },
  }
  const [pendingAction, setPendingAction] = useState<keyof typeof protectedActions | null>(null)

  function changeBiometrics(isAllowed: boolean): void {
    if (isAllowed) setPendingAction('allowBiometrics')
    else controller.setBiometricsAllowed(false).catch(showError)
  }

  return (
    <>
      <RowCard>
        <ListRow
          title={t('appLock.turnedOn')}
          subtitle={<Text variant="caption">{t('appLock.description')}</Text>}
          leading={<IconTile icon="shield-checkmark-outline" tone="inflow" />}
        />
      </RowCard>
      {hasBiometrics && (
        <Card>
          <SwitchField
            label={t('appLock.biometrics')}
            hint={t('appLock.biometricsHint')}
            value={record.allowsBiometrics}
            onChange={changeBiometrics}
          />
        </Card>
      )}
      <RowCard>
        <ListRow
          title={t('appLock.changePin')}
          leading={<IconTile icon="keypad-outline" />}
          onPress={() => setPendingAction('changePin')}
        />
        <ListRow
          title={t('appLock.turnOff')}
          leading={<IconTile icon="lock-open-outline" />}
          onPress={() => setPendingAction('removePin')}
        />
      </RowCard>
      {pendingAction && (
        <CurrentPinSheet
          record={record}
          onVerify={protectedActions[pendingAction]}
          onClose={() => setPendingAction(null)}
        />
      )}
    </>
  )
}
