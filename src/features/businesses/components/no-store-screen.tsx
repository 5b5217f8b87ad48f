import type { PropsWithChildren, ReactNode } from 'react'

import { EmptyState } from '@/components/data/empty-state'
import { Screen } from '@/components/layout/screen'
import type { ScreenHeaderProps } from '@/components/layout/screen-header'
import { ScrollContent } from '@/components/layout/scroll-content'
import { useSession } from '@/features/auth/components/use-session'
import { useAction } from '@/hooks/use-action'
import { useTranslate } from '@/i18n/use-translate'

import { hasPermission } from '../permissions'
import { updateStore } from '../store-service'
import type { AccessibleBusiness } from '../workspace'

/** For a member whose stores are all inactive or deleted. */
export function NoStoreScreen({
  business,
  membership,
  stores,
  actions,
  children,
}: PropsWithChildren<AccessibleBusiness & Pick<ScreenHeaderProps, 'actions'>>): ReactNode {
  const t = useTranslate()
  const { context } = useSession()
  const refresh = useAction(context.syncNow)
  const activation = useAction((storeId: string) => {
    const storeContext = { ...context, businessId: business.id, storeId, membership }
    return updateStore(storeContext, storeId, { isActive: true })
  })
  // An owner gets here when two offline phones each deactivated a different store.
  const ownStore = hasPermission(membership, 'manage_business') ? stores[0] : undefined

  return (
    <Screen title={t('common.appName')} leading="none" actions={actions}>
      <ScrollContent>
        <EmptyState
          icon="storefront-outline"
          title={t('businesses.noStore.title')}
          message={t(
            ownStore ? 'businesses.noStore.ownerMessage' : 'businesses.noStore.staffMessage',
            { business: business.name },
          )}
          action={
            ownStore
              ? {
                  label: t('businesses.stores.activate'),
                  onPress: () => activation.run(ownStore.id),
                }
              : {
                  label: t('businesses.noStore.refresh'),
                  isBusy: refresh.isRunning,
                  onPress: refresh.run,
                }
          }
        />
        {children}
      </ScrollContent>
    </Screen>
  )
}
