import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'

import { QueryView } from '@/components/data/query-view'
import { Column } from '@/components/layout/flex'
import { Screen } from '@/components/layout/screen'
import { useOpenDrawer } from '@/components/layout/screen-header'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { usePermission, useWorkspace } from '@/features/businesses/components/use-workspace'
import { InvitationNotice } from '@/features/staff/components/invitation-notice'
import { SyncIndicator } from '@/features/sync/components/sync-indicator'
import { useSyncRefreshControl } from '@/features/sync/components/use-sync-refresh-control'
import { useLocalQuery } from '@/hooks/use-local-query'
import { useTranslate } from '@/i18n/use-translate'
import { createStyles } from '@/theme/theme'
import { spacing } from '@/theme/tokens'

import { loadDashboard } from '../dashboard'
import { BalanceCards } from './balance-cards'
import { CollectionCard } from './collection-card'
import { LowStockCard } from './low-stock-card'
import { QuickActions } from './quick-actions'
import { SalesChartCard } from './sales-chart-card'
import { SetupChecklistCard } from './setup-checklist-card'
import { TodaySummary } from './today-summary'
import { TotalsCard } from './totals-card'

/** How far the quick actions reach up into the navy header. */
const CARD_OVERLAP = 36

export function DashboardScreen(): ReactNode {
  const styles = useStyles()
  const { business, storeIds } = useWorkspace()
  const isOwner = usePermission('manage_business')
  const hasReports = usePermission('view_reports')
  const refreshControl = useSyncRefreshControl()
  const query = useLocalQuery(['dashboard', storeIds], (context) =>
    loadDashboard(context, storeIds),
  )
  return (
    <Screen
      isNavy
      leading="menu"
      title={business.name}
      subtitle={<StoreButton />}
      actions={<SyncIndicator />}
    >
      <ScrollView refreshControl={refreshControl}>
        <View style={styles.summary}>
          <TodaySummary dashboard={query.data} />
        </View>
        <View style={styles.quickActions}>
          <QuickActions />
        </View>
        <QueryView query={query}>
          {(dashboard) => (
            <Column gap="md" style={styles.cards}>
              <InvitationNotice />
              {!hasReports && <CollectionCard />}
              <BalanceCards dashboard={dashboard} />
              {isOwner && <SetupChecklistCard />}
              <SalesChartCard dailySales={dashboard.dailySales} />
              <TotalsCard dashboard={dashboard} />
              <LowStockCard {...dashboard.lowStock} />
            </Column>
          )}
        </QueryView>
      </ScrollView>
    </Screen>
  )
}

function StoreButton(): ReactNode {
  const t = useTranslate()
  const styles = useStyles()
  const openDrawer = useOpenDrawer()
  const { store, showsAllStores } = useWorkspace()
  const storeLabel = showsAllStores ? t('common.allStores') : store.name
  return (
    <Touchable
      aria-label={t('dashboard.store', { store: storeLabel })}
      hitSlop={spacing.lg}
      onPress={openDrawer}
      style={styles.storeButton}
    >
      <Text variant="caption" color="onNavigationMuted" numberOfLines={1}>
        {storeLabel}
      </Text>
      <Icon name="chevron-down" size={14} color="onNavigationMuted" />
    </Touchable>
  )
}

const useStyles = createStyles((colors) => ({
  summary: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: CARD_OVERLAP + spacing.md,
    backgroundColor: colors.navigationBackground,
  },
  quickActions: {
    marginTop: -CARD_OVERLAP,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  cards: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  storeButton: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}))
