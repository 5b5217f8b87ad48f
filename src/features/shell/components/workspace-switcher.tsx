import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Column, Row } from '@/components/layout/flex'
import { IconTile } from '@/components/ui/icon-tile'
import { Text } from '@/components/ui/text'
import { selectWorkspace, type ActiveSelection } from '@/features/businesses/active-selection'
import {
  useServiceContext,
  useWorkspace,
  useWorkspaceState,
} from '@/features/businesses/components/use-workspace'
import { useAction } from '@/hooks/use-action'
import { useTranslate } from '@/i18n/use-translate'
import { spacing } from '@/theme/tokens'

import { DrawerRow } from './drawer-row'

export function WorkspaceSwitcher({ onSwitch }: { onSwitch(): void }): ReactNode {
  const t = useTranslate()
  const context = useServiceContext()
  const active = useWorkspace()
  const { businesses } = useWorkspaceState()
  const switching = useAction(async (selection: ActiveSelection) => {
    await selectWorkspace(context, selection)
    onSwitch()
  })

  return businesses.map(({ business, membership, stores, reportingStores }) => (
    <View key={business.id} role="radiogroup" aria-label={business.name}>
      <Row gap="md" style={styles.business}>
        <IconTile name={business.name} />
        <Column flex={1}>
          <Text variant="heading" color="onNavigation" numberOfLines={2}>
            {business.name}
          </Text>
          <Text variant="caption" color="onNavigationMuted">
            {t(`common.role.${membership.role}`)}
          </Text>
        </Column>
      </Row>
      {stores
        .filter((store) => store.isActive)
        .map((store) => (
          <DrawerRow
            key={store.id}
            icon="storefront-outline"
            label={store.name}
            isSelected={store.id === active.store.id && !active.showsAllStores}
            onPress={() =>
              switching.run({ businessId: business.id, storeId: store.id, showsAllStores: false })
            }
          />
        ))}
      {business.id === active.business.id && reportingStores.length > 1 && (
        <DrawerRow
          icon="albums-outline"
          label={t('common.allStores')}
          isSelected={active.showsAllStores}
          onPress={() =>
            switching.run({
              businessId: business.id,
              storeId: active.store.id,
              showsAllStores: true,
            })
          }
        />
      )}
    </View>
  ))
}

const styles = StyleSheet.create({
  business: { paddingHorizontal: spacing.sm, paddingVertical: 10 },
})
