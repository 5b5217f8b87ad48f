/** Render each of these inside `form.AppField`. */
import { xor } from 'es-toolkit'
import type { PropsWithChildren, ReactNode } from 'react'
import { View } from 'react-native'

import { ListRow } from '@/components/data/list-row'
import { useFieldBinding } from '@/components/form/bound-fields'
import { FieldFrame } from '@/components/form/field-frame'
import { Icon } from '@/components/ui/icon'
import { useWorkspace } from '@/features/businesses/components/use-workspace'
import { useTranslate } from '@/i18n/use-translate'
import { spacing } from '@/theme/tokens'

import { STAFF_ROLES } from '../staff-form'
import type { StaffAssignment } from '../staff-service'

export function RoleField(): ReactNode {
  const t = useTranslate()
  const { value, onChange } = useFieldBinding<StaffAssignment['role']>()
  return (
    <FieldFrame label={t('staff.role')}>
      <FullWidthRows>
        {STAFF_ROLES.map((role) => (
          <ListRow
            key={role}
            role="radio"
            isChecked={role === value}
            title={t(`common.role.${role}`)}
            subtitle={t(`staff.roleDetail.${role}`)}
            leading={
              <Icon
                name={role === value ? 'radio-button-on' : 'radio-button-off'}
                color="primary"
              />
            }
            onPress={() => onChange(role)}
          />
        ))}
      </FullWidthRows>
    </FieldFrame>
  )
}

export function StoresField(): ReactNode {
  const t = useTranslate()
  const { stores } = useWorkspace()
  const { value: storeIds, onChange, ...frame } = useFieldBinding<string[]>()
  return (
    <FieldFrame label={t('shell.links.stores')} {...frame}>
      <FullWidthRows>
        {stores.map(({ id, name, isActive }) => (
          <ListRow
            key={id}
            role="checkbox"
            isChecked={storeIds.includes(id)}
            title={name}
            subtitle={!isActive && t('businesses.stores.inactive')}
            leading={
              <Icon name={storeIds.includes(id) ? 'checkbox' : 'square-outline'} color="primary" />
            }
            onPress={() => onChange(xor(storeIds, [id]))}
          />
        ))}
      </FullWidthRows>
    </FieldFrame>
  )
}

/** Cancels the card's padding, since rows have their own. */
function FullWidthRows({ children }: PropsWithChildren): ReactNode {
  return <View style={{ marginHorizontal: -spacing.lg }}>{children}</View>
}
