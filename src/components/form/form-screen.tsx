import { useStore, type AnyFormApi } from '@tanstack/react-form'
import type { ReactNode } from 'react'

import { Footer } from '@/components/layout/footer'
import { Screen, type ScreenProps } from '@/components/layout/screen'
import { ScrollContent } from '@/components/layout/scroll-content'

import { SubmitButton } from './submit-button'
import { useDiscardGuard } from './use-discard-guard'

interface FormScreenProps extends ScreenProps {
  form: AnyFormApi
  submitLabel: string
  footerSummary?: ReactNode
}

export function FormScreen({
  form,
  submitLabel,
  footerSummary,
  children,
  ...screen
}: FormScreenProps): ReactNode {
  useDiscardGuard(useStore(form.store, (state) => !state.isDefaultValue && !state.isSubmitting))
  return (
    <Screen leading="close" {...screen}>
      <ScrollContent>{children}</ScrollContent>
      <Footer summary={footerSummary}>
        <SubmitButton grow={1} form={form} label={submitLabel} />
      </Footer>
    </Screen>
  )
}
