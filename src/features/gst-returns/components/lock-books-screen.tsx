import type { ReactNode } from 'react'

import { FormScreen } from '@/components/form/form-screen'
import { useSchemaForm } from '@/components/form/use-schema-form'
import { Column, Row } from '@/components/layout/flex'
import { confirmAction } from '@/components/overlay/dialog'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { IconTile } from '@/components/ui/icon-tile'
import { Text } from '@/components/ui/text'
import {
  useServiceContext,
  useToday,
  useWorkspace,
} from '@/features/businesses/components/use-workspace'
import { useAction } from '@/hooks/use-action'
import { useFeedback } from '@/hooks/use-feedback'
import { formatDate, formatDateTime } from '@/i18n/date-format'
import { useTranslate } from '@/i18n/use-translate'
import { resolvePeriod } from '@/lib/date-ranges'

import { createLockSchema, lockBooks, unlockBooks } from '../books-lock-service'
import { formatLockStatus } from './lock-status'

export function LockBooksScreen(): ReactNode {
  const t = useTranslate()
  const context = useServiceContext()
  const today = useToday()
  const { showSuccess } = useFeedback()
  const form = useSchemaForm({
    schema: createLockSchema(today),
    defaultValues: { date: resolvePeriod('lastMonth', today).to },
    async onSubmit({ date }) {
      const isConfirmed = await confirmAction({
        title: t('gstReports.lock.confirmTitle', { date: formatDate(date) }),
        message: t('gstReports.lock.confirmMessage'),
        confirmLabel: t('gstReports.lock.confirm'),
      })
      if (!isConfirmed) return false
      await lockBooks(context, date)
      showSuccess(formatLockStatus({ booksLockedThrough: date }))
      return true
    },
  })

  return (
    <FormScreen
      form={form}
      leading="back"
      title={t('gstReports.lock.title')}
      submitLabel={t('gstReports.lock.title')}
    >
      <LockStatusCard />
      <Card>
        <form.AppField name="date">
          {(field) => <field.DateField label={t('gstReports.lock.date')} />}
        </form.AppField>
      </Card>
    </FormScreen>
  )
}

function LockStatusCard(): ReactNode {
  const t = useTranslate()
  const context = useServiceContext()
  const { business } = useWorkspace()
  const { showSuccess } = useFeedback()
  const isLocked = business.booksLockedThrough !== null
  const unlocking = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('gstReports.lock.unlockTitle'),
      message: t('gstReports.lock.unlockMessage'),
      confirmLabel: t('gstReports.lock.unlock'),
      isDestructive: true,
    })
    if (!isConfirmed) return
    await unlockBooks(context)
    showSuccess(t('gstReports.lock.open'))
  })

  return (
    <Card>
      <Row gap="md">
        <IconTile
          icon={isLocked ? 'lock-closed-outline' : 'lock-open-outline'}
          tone={isLocked ? 'inflow' : 'neutral'}
        />
        <Column flex={1}>
          <Text role="heading" variant="heading">
            {formatLockStatus(business)}
          </Text>
          <Text variant="caption">
            {business.booksLockedAt === null
              ? t('gstReports.lock.openDetail')
              : t('gstReports.lock.lockedAt', { time: formatDateTime(business.booksLockedAt) })}
          </Text>
        </Column>
      </Row>
      {isLocked && (
        <Button variant="outline" label={t('gstReports.lock.unlock')} onPress={unlocking.run} />
      )}
    </Card>
  )
}
