import { useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'

import { confirmAction } from '@/components/overlay/dialog'
import { translate } from '@/i18n/translate'

export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: translate('common.discard.title'),
    message: translate('common.discard.message'),
    confirmLabel: translate('common.discard.confirm'),
    cancelLabel: translate('common.discard.cancel'),
    isDestructive: true,
  })
}

/** Asks before any navigation removes the screen while `hasUnsavedChanges`. */
export function useDiscardGuard(hasUnsavedChanges: boolean, onDiscard?: () => Promise<void>): void {
  const navigation = useNavigation()
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (!(await confirmDiscard())) return
    await onDiscard?.()
    navigation.dispatch(data.action)
  })
}
