import { useStore, type AnyFormApi } from '@tanstack/react-form'
import type { ReactNode } from 'react'

import { Row } from '@/components/layout/flex'
import { Sheet, type SheetProps } from '@/components/overlay/sheet'
import { Button, type ButtonProps } from '@/components/ui/button'

import { SubmitButton } from './submit-button'
import { confirmDiscard } from './use-discard-guard'

interface FormSheetProps extends Pick<SheetProps, 'title' | 'onClose' | 'children'> {
  form: AnyFormApi
  submitLabel: string
  /** A button beside the submit button, such as Remove. */
  secondaryAction?: ButtonProps | false
}

/** A short form in a sheet. Closing it with edits asks first. */
export function FormSheet({
  form,
  title,
  submitLabel,
  secondaryAction,
  onClose,
  children,
}: FormSheetProps): ReactNode {
  const isEdited = useStore(form.store, (state) => !state.isDefaultValue)

  async function requestClose(): Promise<void> {
    if (!isEdited || (await confirmDiscard())) onClose()
  }

  return (
    <Sheet title={title} onClose={requestClose} isDragDisabled={isEdited}>
      {children}
      <Row align="stretch">
        {secondaryAction && <Button grow={1} variant="secondary" {...secondaryAction} />}
        <SubmitButton grow={2} form={form} label={submitLabel} />
      </Row>
    </Sheet>
  )
}
