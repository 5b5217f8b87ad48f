import { router } from 'expo-router'
import { Drawer, useDrawerStatus, type DrawerContentComponentProps } from 'expo-router/drawer'
import { StatusBar } from 'expo-status-bar'
import { useState, type ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Row } from '@/components/layout/flex'
import { MenuSheet } from '@/components/overlay/menu-sheet'
import { Logo } from '@/components/ui/logo'
import { Text } from '@/components/ui/text'
import { usePermission, useWorkspace } from '@/features/businesses/components/use-workspace'
import { useInvitationsQuery } from '@/features/staff/components/use-staff-queries'
import { useTranslate } from '@/i18n/use-translate'
import { createStyles, useColors } from '@/theme/theme'
import { spacing } from '@/theme/tokens'

import { DESTINATIONS, filterPermitted, type Destination } from './destinations'
import { DrawerRow } from './drawer-row'
import { WorkspaceSwitcher } from './workspace-switcher'

const DRAWER_DESTINATIONS: Destination[] = [
  DESTINATIONS.payments,
  DESTINATIONS.expenses,
  DESTINATIONS.reports,
  DESTINATIONS.staff,
  DESTINATIONS.settings,
]

export function DrawerLayout(): ReactNode {
  const t = useTranslate()
  const styles = useStyles()
  const colors = useColors()
  return (
    <Drawer
      drawerContent={(props) => <DrawerContent {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: styles.drawer,
        overlayColor: colors.backdrop,
        overlayAccessibilityLabel: t('common.close'),
      }}
    />
  )
}

function DrawerContent({ navigation }: DrawerContentComponentProps): ReactNode {
  const t = useTranslate()
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const { business, membership } = useWorkspace()
  const canAddStore = usePermission('manage_business')
  const { data: invitations = [] } = useInvitationsQuery()
  const isOpen = useDrawerStatus() === 'open'
  const [isAddMenuOpen, setIsAddMenuOpen] = useState(false)

  function openRoute(href: string): void {
    navigation.closeDrawer()
    router.push(href)
  }

  return (
    <View aria-hidden={!isOpen} collapsable={false} style={{ flex: 1, marginTop: insets.top }}>
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        {isOpen && <StatusBar style="light" />}
        <Row style={styles.brand}>
          <Logo size={30} />
          <Text variant="title" color="onNavigation">
            {t('common.appName')}
          </Text>
        </Row>
        <WorkspaceSwitcher onSwitch={navigation.closeDrawer} />
        {invitations.length > 0 && (
          <DrawerRow
            icon="mail-unread-outline"
            color="brandAmber"
            label={t('staff.invitations.count', { count: invitations.length })}
            onPress={() => openRoute('/invitations')}
          />
        )}
        <DrawerRow
          icon="add"
          color="navigationLink"
          label={t('shell.addBusinessOrStore')}
          onPress={() => setIsAddMenuOpen(true)}
        />
        <View style={styles.divider} />
        {filterPermitted(membership, DRAWER_DESTINATIONS).map(({ href, icon, labelKey }) => (
          <DrawerRow key={href} icon={icon} label={t(labelKey)} onPress={() => openRoute(href)} />
        ))}
        {isAddMenuOpen && (
          <MenuSheet
            title={t('shell.addBusinessOrStore')}
            onClose={() => setIsAddMenuOpen(false)}
            actions={[
              canAddStore && {
                icon: 'storefront-outline',
                label: t('shell.addStore'),
                detail: t('shell.addStoreDetail', { business: business.name }),
                onPress: () => openRoute('/stores/new'),
              },
              {
                icon: 'business-outline',
                label: t('shell.addBusiness'),
                detail: t('shell.addBusinessDetail'),
                onPress: () => openRoute('/businesses/new'),
              },
              {
                icon: 'mail-open-outline',
                label: t('staff.invitations.title'),
                detail: t('staff.invitations.detail'),
                onPress: () => openRoute('/invitations'),
              },
            ]}
          />
        )}
      </ScrollView>
    </View>
  )
}

const useStyles = createStyles((colors) => ({
  drawer: {
    width: 312,
    backgroundColor: colors.navigationBackground,
    borderTopRightRadius: 0,
    borderBottomRightRadius: 0,
  },
  content: { paddingHorizontal: spacing.md },
  brand: { minHeight: 60, paddingHorizontal: spacing.sm },
  divider: { height: 1, margin: spacing.sm, backgroundColor: colors.navigationActive },
}))
