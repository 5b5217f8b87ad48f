import { compact } from 'es-toolkit'
import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'

import { DataList } from '@/components/data/data-list'
import { ListRow } from '@/components/data/list-row'
import { Row } from '@/components/layout/flex'
import { Screen } from '@/components/layout/screen'
import { Badge } from '@/components/ui/badge'
import type { ButtonProps } from '@/components/ui/button'
import { IconTile } from '@/components/ui/icon-tile'
import { Text } from '@/components/ui/text'
import { useWorkspace } from '@/features/businesses/components/use-workspace'
import { useTranslate } from '@/i18n/use-translate'
import type { Tone } from '@/theme/tokens'

import type { StaffMember } from '../staff-service'
import { StaffMenu } from './staff-menu'
import { useStaffQuery } from './use-staff-queries'

const STATUS_TONES: Record<StaffMember['status'], Tone> = {
  active: 'inflow',
  invited: 'outflow',
  expired: 'warning',
  revoked: 'neutral',
}

export function StaffScreen(): ReactNode {
  const t = useTranslate()
  const { business } = useWorkspace()
  const { data: members, error, refetch } = useStaffQuery()
  const [selectedMember, setSelectedMember] = useState<StaffMember | null>(null)
  const hasOnlyOwner = members?.length === 1
  const inviteAction: ButtonProps = {
    icon: 'person-add-outline',
    label: t('staff.invite'),
    onPress: () => router.push('/staff/new'),
  }

  return (
    <Screen title={t('shell.links.staff')} subtitle={business.name}>
      <DataList
        query={{ data: hasOnlyOwner ? [] : members, error, refetch }}
        getKey={(member) => member.id}
        renderRow={(member) => (
          <StaffRow member={member} onPress={() => setSelectedMember(member)} />
        )}
        empty={{
          icon: 'id-card-outline',
          title: t('staff.emptyTitle'),
          message: t('staff.emptyMessage'),
          action: inviteAction,
        }}
        floatingAction={error ? undefined : inviteAction}
      />
      {selectedMember && (
        <StaffMenu
          member={selectedMember}
          onChange={refetch}
          onClose={() => setSelectedMember(null)}
        />
      )}
    </Screen>
  )
}

function StaffRow({ member, onPress }: { member: StaffMember; onPress(): void }): ReactNode {
  const t = useTranslate()
  const { stores } = useWorkspace()
  const isOwner = member.role === 'owner'
  const title = member.name ?? member.email
  const storeNames = isOwner
    ? [t('common.allStores')]
    : stores.filter((store) => member.storeIds.includes(store.id)).map((store) => store.name)
  return (
    <ListRow
      title={title}
      subtitle={
        <Row justify="space-between" align="flex-start">
          <Text variant="caption" numberOfLines={2}>
            {compact([t(`common.role.${member.role}`), storeNames.join(', ')]).join(' · ')}
          </Text>
          <Badge tone={STATUS_TONES[member.status]} label={t(`staff.status.${member.status}`)} />
        </Row>
      }
      leading={member.name ? <IconTile name={member.name} /> : <IconTile icon="mail-outline" />}
      onPress={isOwner ? undefined : onPress}
    />
  )
}
