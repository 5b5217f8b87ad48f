import { useState, type ReactNode } from 'react'

import { MenuSheet } from '@/components/overlay/menu-sheet'
import { IconButton } from '@/components/ui/icon-button'
import { useTranslate } from '@/i18n/use-translate'

import type { ReportRequest } from '../report-types'
import { useReportSharing } from './use-report-sharing'
import { PDF_SHARE_ACTION } from '../sharing/report-page'
import { EXCEL_SHARE_ACTION } from '../sharing/report-sheet'

export function ShareReportButton({ request }: { request: ReportRequest }): ReactNode {
  const t = useTranslate()
  const { sharing, progressSheet } = useReportSharing(request)
  const [isMenuOpen, setIsMenuOpen] = useState(false)
  const actions = [
    PDF_SHARE_ACTION,
    EXCEL_SHARE_ACTION,
    ...(request.report.extraShareActions ?? []),
  ]
  return (
    <>
      <IconButton
        icon="share-social-outline"
        label={t('common.share')}
        isDisabled={sharing.isRunning}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <MenuSheet
          title={t('common.share')}
          actions={actions.map((action) => ({
            label: t(action.labelKey),
            detail: t(action.detailKey),
            icon: action.icon,
            onPress: () => sharing.run(action),
          }))}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {progressSheet}
    </>
  )
}
