import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { useWorkspace } from '@/features/businesses/components/use-workspace'
import { filterPermitted, type Destination } from '@/features/shell/components/destinations'
import { useTranslate } from '@/i18n/use-translate'
import { createStyles } from '@/theme/theme'
import { radius, spacing } from '@/theme/tokens'

const QUICK_ACTIONS: Destination[] = [
  { href: '/documents/new?type=invoice', icon: 'add', labelKey: 'dashboard.actions.newSale' },
  {
    href: '/documents/new?type=purchase_bill',
    icon: 'cart-outline',
    labelKey: 'dashboard.actions.newPurchase',
    permission: 'manage_purchases',
  },
  {
    href: '/payments/new?direction=in',
    icon: 'wallet-outline',
    labelKey: 'dashboard.actions.receivePayment',
  },
  {
    href: '/documents/new?type=invoice&scan=1',
    icon: 'barcode-outline',
    labelKey: 'dashboard.actions.scan',
  },
]

export function QuickActions(): ReactNode {
  const t = useTranslate()
  const styles = useStyles()
  const { membership } = useWorkspace()
  return (
    <Card style={styles.card}>
      {filterPermitted(membership, QUICK_ACTIONS).map(({ href, icon, labelKey }, index) => (
        <Touchable key={href} onPress={() => router.push(href)} style={styles.action}>
          <View style={[styles.tile, index === 0 && styles.primaryTile]}>
            <Icon name={icon} size={24} color={index === 0 ? 'onPrimary' : 'primary'} />
          </View>
          <Text variant="small" align="center">
            {t(labelKey)}
          </Text>
        </Touchable>
      ))}
    </Card>
  )
}

const useStyles = createStyles((colors) => ({
  card: {
    flexDirection: 'row',
    gap: 0,
    paddingHorizontal: spacing.xs,
    paddingTop: 14,
    paddingBottom: 10,
  },
  action: { flex: 1, alignItems: 'center', gap: 6 },
  tile: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.accent,
  },
  primaryTile: { backgroundColor: colors.primary },
}))
