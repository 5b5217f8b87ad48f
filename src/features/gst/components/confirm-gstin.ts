import { confirmAction } from '@/components/overlay/dialog'
import { translate } from '@/i18n/translate'

import { checkGstin } from '../gstin'

/** Asks about a well-formed GSTIN that is probably mistyped. Resolves to whether to save it. */
export async function confirmGstin(gstin: string | null): Promise<boolean> {
  const check = gstin === null ? null : checkGstin(gstin)
  if (check?.status !== 'confirm') return true
  return confirmAction({
    title: translate('gst.confirmTitle'),
    message: `${gstin}\n${translate(`gst.gstinProblem.${check.reason}`)}`,
    confirmLabel: translate('gst.confirmSave'),
    cancelLabel: translate('gst.confirmEdit'),
  })
}
