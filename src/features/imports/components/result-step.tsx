import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { Footer } from '@/components/layout/footer'
import { Screen } from '@/components/layout/screen'
import { Button } from '@/components/ui/button'
import { Notice } from '@/components/ui/notice'
import { useTranslate } from '@/i18n/use-translate'

import type { ImportPlan } from '../import-service'
import type { ImportKind } from '../import-table'
import { PlanList } from './plan-list'

interface ResultStepProps {
  kind: ImportKind
  plan: ImportPlan
  onRestart(): void
}

export function ResultStep({ kind, plan, onRestart }: ResultStepProps): ReactNode {
  const t = useTranslate()
  return (
    <Screen title={t('imports.doneTitle')} leading="close">
      <PlanList plan={plan}>
        {plan.faults.length > 0 && <Notice message={t('imports.fixSkipped')} />}
      </PlanList>
      <Footer>
        <Button grow={1} variant="secondary" label={t('imports.anotherFile')} onPress={onRestart} />
        <Button
          grow={1}
          label={t(`imports.${kind}.view`)}
          onPress={() => router.dismissTo(`/${kind}`)}
        />
      </Footer>
    </Screen>
  )
}
