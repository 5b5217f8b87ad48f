import type { IconName } from './icon'

export interface Option<Value> {
  value: Value
  label: string
  detail?: string
  icon?: IconName
}
