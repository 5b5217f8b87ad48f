import { router } from 'expo-router'
import { Fragment, type ReactNode } from 'react'

import { ListRow } from '@/components/data/list-row'
import { Screen } from '@/components/layout/screen'
import { ScrollContent } from '@/components/layout/scroll-content'
import { RowCard } from '@/components/ui/card'
import { IconTile } from '@/components/ui/icon-tile'
import { SectionTitle } from '@/components/ui/section-title'
import { useWorkspace } from '@/features/businesses/components/use-workspace'
import { SyncWarningButton } from '@/features/sync/components/sync-indicator'
import { useTranslate } from '@/i18n/use-translate'

import { DESTINATIONS, filterPermitted, type Destination } from './destinations'

const SECTIONS = [
  { id: 'trade', destinationIds: ['payments', 'overdue', 'expenses', 'stock', 'reports'] },
  { id: 'business', destinationIds: ['profile', 'stores', 'staff', 'import'] },
  { id: 'phone', destinationIds: ['sync', 'settings'] },
] as const

export function MoreScreen(): ReactNode {
  const t = useTranslate()
  const { membership } = useWorkspace()
  return (
    <Screen title={t('shell.tabs.more')} leading="menu" actions={<SyncWarningButton />}>
      <ScrollContent>
        {SECTIONS.map(({ id, destinationIds }) => {
          const destinations = filterPermitted<Destination>(
            membership,
            destinationIds.map((destinationId) => DESTINATIONS[destinationId]),
          )
          if (destinations.length === 0) return null
          return (
            <Fragment key={id}>
              <SectionTitle title={t(`shell.sections.${id}`)} />
              <RowCard>
                {destinations.map(({ href, icon, labelKey }) => (
                  <ListRow
                    key={href}
                    title={t(labelKey)}
                    leading={<IconTile icon={icon} />}
                    hasChevron
                    onPress={() => router.push(href)}
                  />
                ))}
              </RowCard>
            </Fragment>
          )
        })}
      </ScrollContent>
    </Screen>
  )
}
