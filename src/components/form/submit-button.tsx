import { useStore, type AnyFormApi } from '@tanstack/react-form'
import type { ReactNode } from 'react'

import { Button, type ButtonProps } from '@/components/ui/button'

export function SubmitButton({
  form,
  ...props
}: Omit<ButtonProps, 'onPress'> & { form: AnyFormApi }): ReactNode {
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting)
  return (
    <Button
      {...props}
      isBusy={isSubmitting}
      onPress={() => form.state.isSubmitting || form.handleSubmit()}
    />
  )
}
