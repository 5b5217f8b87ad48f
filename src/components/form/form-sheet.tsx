import type { AnyFormApi } from '@tanstack/react-form'
import type { ReactNode } from 'react'

import { Row } from '@/components/layout/flex'
import { Sheet, type SheetProps } from '@/components/overlay/sheet'
import { Button, type ButtonProps } from '@/components/ui/button'
import { spacing } from '@/theme/tokens'

import { SubmitButton } from './submit-button'
import { useSheetDiscardGuard } from './use-discard-guard'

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
  const discardGuard = useSheetDiscardGuard(form, onClose)
  return (
    <Sheet title={title} {...discardGuard}>
      {children}
      <Row align="stretch" style={{ marginTop: spacing.xs }}>
        {secondaryAction && <Button grow={1} variant="secondary" {...secondaryAction} />}
        <SubmitButton grow={2} form={form} label={submitLabel} />
      </Row>
    </Sheet>
  )
}
