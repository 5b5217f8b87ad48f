import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { ListRow } from '@/components/data/list-row'
import { Row } from '@/components/layout/flex'
import { RowCard } from '@/components/ui/card'
import { Chip } from '@/components/ui/chip'
import type { IconName } from '@/components/ui/icon'
import { IconButton } from '@/components/ui/icon-button'
import { IconTile } from '@/components/ui/icon-tile'
import { Text } from '@/components/ui/text'
import { useServiceContext } from '@/features/businesses/components/use-workspace'
import { useAction } from '@/hooks/use-action'
import { useLocalQuery } from '@/hooks/use-local-query'
import { useTranslate } from '@/i18n/use-translate'
import { spacing } from '@/theme/tokens'

import {
  dismissSetupChecklist,
  loadSetupChecklist,
  SETUP_STEPS,
  type SetupStep,
} from '../setup-checklist'

const STEP_LINKS: Record<SetupStep, { href: string; icon: IconName }> = {
  items: { href: '/items/new', icon: 'cube-outline' },
  bill: { href: '/documents/new?type=invoice', icon: 'receipt-outline' },
  upi: { href: '/settings/business', icon: 'qr-code-outline' },
  printer: { href: '/settings/printers', icon: 'print-outline' },
}

export function SetupChecklistCard(): ReactNode {
  const t = useTranslate()
  const context = useServiceContext()
  const { data: steps } = useLocalQuery(['setupChecklist'], loadSetupChecklist)
  const dismissal = useAction(() => dismissSetupChecklist(context))
  if (!steps) return null

  const doneCount = SETUP_STEPS.filter((step) => steps[step]).length
  return (
    <RowCard>
      <Row style={{ paddingLeft: spacing.lg }}>
        <Text role="heading" variant="heading" style={{ flex: 1 }}>
          {t('dashboard.setup.title')}
        </Text>
        <Text variant="caption">
          {t('dashboard.setup.progress', { doneCount, stepCount: SETUP_STEPS.length })}
        </Text>
        <IconButton
          icon="close"
          color="mutedForeground"
          label={t('dashboard.setup.dismiss')}
          onPress={dismissal.run}
        />
      </Row>
      {SETUP_STEPS.map((step) => (
        <StepRow key={step} step={step} isDone={steps[step]} />
      ))}
    </RowCard>
  )
}

function StepRow({ step, isDone }: { step: SetupStep; isDone: boolean }): ReactNode {
  const t = useTranslate()
  const title = t(`dashboard.setup.${step}`)
  if (isDone) {
    return (
      <ListRow
        title={title}
        titleColor="mutedForeground"
        leading={<IconTile icon="checkmark" tone="inflow" size={32} />}
        valueDetail={t('common.done')}
      />
    )
  }
  const { href, icon } = STEP_LINKS[step]
  const leading = <IconTile icon={icon} size={32} />
  if (step !== 'items')
    return <ListRow title={title} leading={leading} hasChevron onPress={() => router.push(href)} />

  const choices = (
    <Row style={{ marginVertical: -spacing.sm }}>
      <Chip label={t('dashboard.setup.import')} onPress={() => router.push('/import?kind=items')} />
      <Chip label={t('common.add')} onPress={() => router.push(href)} />
    </Row>
  )
  return <ListRow title={title} leading={leading} trailing={choices} />
}
