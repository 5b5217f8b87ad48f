import { createFormHook, revalidateLogic, type AnyFormApi } from '@tanstack/react-form'
import { useState } from 'react'
import type { z } from 'zod'

import { useAction } from '@/hooks/use-action'

import { BOUND_FIELDS, fieldContext, formContext } from './bound-fields'

const { useAppForm } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: BOUND_FIELDS,
  formComponents: {},
})

interface SchemaFormOptions<Input, Output> {
  schema: z.ZodType<Output, Input>
  /** Read once, so a sync never overwrites what the user is typing. */
  defaultValues: NoInfer<Input>
  /**
   * Receives the parsed values. They count as saved unless this returns `false` or throws; a thrown
   * error becomes a toast.
   */
  onSubmit(values: Output): unknown
}

export type SchemaForm<Input> = ReturnType<typeof useSchemaForm<Input, unknown>>

/** Validates on submit, and from then on at each change. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- TanStack Form's type has 14 parameters
export function useSchemaForm<Input, Output>({
  schema,
  defaultValues,
  onSubmit,
}: SchemaFormOptions<Input, Output>) {
  const [savedValues, setSavedValues] = useState<Input>(defaultValues)
  const submission = useAction(async (values: Input, form: AnyFormApi) => {
    if ((await onSubmit(schema.parse(values))) === false) return
    setSavedValues(values)
    // The form derives `isDefaultValue` when the submission ends, which is before the next render.
    form.update({ ...form.options, defaultValues: values })
  })
  return useAppForm({
    defaultValues: savedValues,
    canSubmitWhenInvalid: true,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema as z.ZodType<unknown, Input> },
    onSubmit: ({ value, formApi }) => submission.run(value, formApi),
  })
}
