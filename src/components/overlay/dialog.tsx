import type { PropsWithChildren, ReactNode } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'
import { create } from 'zustand'

import { Row } from '@/components/layout/flex'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { useBackHandler } from '@/hooks/use-back-handler'
import { useTranslate } from '@/i18n/use-translate'
import { radius, spacing } from '@/theme/tokens'

import { Backdrop } from './backdrop'

export interface Confirmation {
  title: string
  /** Says what will happen. */
  message: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
}

interface OpenDialog extends Confirmation {
  resolve(isConfirmed: boolean): void
}

const useOpenDialog = create<OpenDialog | null>(() => null)

/** Asks the user, and resolves to whether they confirmed. */
export function confirmAction(confirmation: Confirmation): Promise<boolean> {
  Keyboard.dismiss()
  closeDialog(false)
  return new Promise((resolve) => useOpenDialog.setState({ ...confirmation, resolve }, true))
}

export function closeDialog(isConfirmed: boolean): void {
  useOpenDialog.getState()?.resolve(isConfirmed)
  useOpenDialog.setState(null, true)
}

export function DialogHost({ children }: PropsWithChildren): ReactNode {
  const dialog = useOpenDialog()
  return (
    <>
      <View aria-hidden={dialog !== null} collapsable={false} style={styles.content}>
        {children}
      </View>
      {dialog && <Dialog {...dialog} onClose={closeDialog} />}
    </>
  )
}

export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onClose,
}: Confirmation & { onClose(isConfirmed: boolean): void }): ReactNode {
  const t = useTranslate()
  const cancel = (): void => onClose(false)
  useBackHandler(cancel)
  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label={title}
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      <Backdrop onPress={cancel} />
      <Card gap="sm" style={styles.dialog}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="mutedForeground">{message}</Text>
        <Row style={styles.buttons}>
          <Button
            grow={1}
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            onPress={cancel}
          />
          <Button
            grow={1}
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={() => onClose(true)}
          />
        </Row>
      </Card>
    </View>
  )
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  overlay: { justifyContent: 'center', padding: spacing.xxl },
  dialog: { borderRadius: radius.sheet, padding: spacing.xl },
  buttons: { flexWrap: 'wrap', marginTop: spacing.md },
})
