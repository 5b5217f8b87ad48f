import { useStore, type AnyFormApi } from '@tanstack/react-form'
import { useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'

import { confirmAction } from '@/components/overlay/dialog'
import type { SheetProps } from '@/components/overlay/sheet'
import { translate } from '@/i18n/translate'

function confirmDiscard(): Promise<boolean> {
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

/** Returns the props that make a `Sheet` ask before it closes while `form` has edits. */
export function useSheetDiscardGuard(
  form: AnyFormApi,
  onClose: () => void,
): Pick<SheetProps, 'onClose' | 'isDragDisabled'> {
  const isEdited = useStore(form.store, (state) => !state.isDefaultValue)

  async function requestClose(): Promise<void> {
    if (!isEdited || (await confirmDiscard())) onClose()
  }

  return { onClose: requestClose, isDragDisabled: isEdited }
}
