/** The controls of this directory, bound to the enclosing `form.AppField`. */
import { createFormHookContexts, useStore } from '@tanstack/react-form'
import type { ReactNode } from 'react'

import { SegmentedControl, type SegmentedControlProps } from '@/components/ui/segmented-control'
import type { TranslationKey, TranslationValues } from '@/i18n/translate'
import { useTranslate } from '@/i18n/use-translate'
import type { BusinessDate } from '@/lib/dates'

import { ChoiceField, type ChoiceFieldProps } from './choice-field'
import { DateField, type DateFieldProps } from './date-field'
import { SelectField, type SelectFieldProps } from './select-field'
import { SwitchField, type SwitchFieldProps } from './switch-field'
import { TextField, type TextFieldProps } from './text-field'

export const { fieldContext, formContext, useFieldContext } = createFormHookContexts()

type Unbound<Props> = Omit<Props, 'value' | 'onChange'>

interface FieldIssue {
  message: TranslationKey
  params?: TranslationValues
}

export interface FieldBinding<Value> {
  value: Value
  onChange(value: Value): void
  error: string | undefined
  submitCount: number
}

/** Binds a feature's own control. Call it in a component rendered inside `form.AppField`. */
export function useFieldBinding<Value>(): FieldBinding<Value> {
  const t = useTranslate()
  const field = useFieldContext<Value>()
  const value = useStore(field.store, (state) => state.value)
  const issue = useStore(field.store, (state) => state.meta.errors[0] as FieldIssue | undefined)
  const submitCount = useStore(field.form.store, (state) => state.submissionAttempts)
  return {
    value,
    onChange: field.handleChange,
    error: issue && t(issue.message, issue.params),
    submitCount,
  }
}

function BoundTextField(props: Unbound<TextFieldProps>): ReactNode {
  const { onChange, ...binding } = useFieldBinding<string>()
  return <TextField {...binding} onChangeText={onChange} {...props} />
}

function BoundSelectField<Value>(props: Unbound<SelectFieldProps<Value>>): ReactNode {
  return <SelectField {...useFieldBinding<Value>()} {...props} />
}

function BoundChoiceField<Value>(props: Unbound<ChoiceFieldProps<Value>>): ReactNode {
  return <ChoiceField {...useFieldBinding<Value>()} {...props} />
}

function BoundSegmentedControl<Value>(props: Unbound<SegmentedControlProps<Value>>): ReactNode {
  return <SegmentedControl {...useFieldBinding<Value>()} {...props} />
}

function BoundDateField(props: Unbound<DateFieldProps>): ReactNode {
  return <DateField {...useFieldBinding<BusinessDate | null>()} {...props} />
}

function BoundSwitchField(props: Unbound<SwitchFieldProps>): ReactNode {
  return <SwitchField {...useFieldBinding<boolean>()} {...props} />
}

export const BOUND_FIELDS = {
  TextField: BoundTextField,
  SelectField: BoundSelectField,
  ChoiceField: BoundChoiceField,
  SegmentedControl: BoundSegmentedControl,
  DateField: BoundDateField,
  SwitchField: BoundSwitchField,
}
