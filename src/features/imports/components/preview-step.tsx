import type { ReactNode } from 'react'

import { ChoiceField } from '@/components/form/choice-field'
import { SwitchField } from '@/components/form/switch-field'
import { Footer } from '@/components/layout/footer'
import { Screen } from '@/components/layout/screen'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Notice } from '@/components/ui/notice'
import { TaxRateField } from '@/features/gst/components/tax-rate-field'
import { PARTY_TYPES } from '@/features/parties/party-form'
import type { TranslationValues } from '@/i18n/translate'
import { useTranslate } from '@/i18n/use-translate'
import { formatCount } from '@/lib/number-format'

import { countDefaultedRows, type ImportPlan } from '../import-service'
import type { ImportDefaults } from '../importer'
import { PlanList } from './plan-list'

interface DefaultsCardProps {
  plan: ImportPlan
  defaults: ImportDefaults
  onDefaultsChange(defaults: ImportDefaults): void
}

interface PreviewStepProps extends DefaultsCardProps {
  subtitle: string
  onImport(): unknown
  onRestart(): void
}

function describeCount(count: number): TranslationValues {
  return { count, total: formatCount(count) }
}

export function PreviewStep({
  subtitle,
  onImport,
  onRestart,
  ...props
}: PreviewStepProps): ReactNode {
  const { plan, defaults } = props
  const t = useTranslate()
  const changeCount = plan.rows.filter((row) => row.plan.status !== 'unchanged').length
  const needsTaxRate = defaults.taxRateBps === null && countDefaultedRows(plan, 'taxRateBps') > 0
  return (
    <Screen title={t('imports.previewTitle')} subtitle={subtitle}>
      <PlanList plan={plan}>
        <DefaultsCard {...props} />
      </PlanList>
      {changeCount === 0 ? (
        <Footer
          summary={
            <Notice
              tone="primary"
              icon="information-circle-outline"
              message={t('imports.nothingToImport')}
            />
          }
        >
          <Button grow={1} label={t('imports.anotherFile')} onPress={onRestart} />
        </Footer>
      ) : (
        <Footer summary={needsTaxRate && <Notice message={t('imports.taxRateRequired')} />}>
          <Button
            grow={1}
            label={t('imports.importRows', describeCount(changeCount))}
            isDisabled={needsTaxRate}
            onPress={onImport}
          />
        </Footer>
      )}
    </Screen>
  )
}

/** Asks once for each field that the file leaves blank on new records. */
function DefaultsCard({ plan, defaults, onDefaultsChange }: DefaultsCardProps): ReactNode {
  const t = useTranslate()
  const taxRateCount = countDefaultedRows(plan, 'taxRateBps')
  const priceCount = countDefaultedRows(plan, 'priceIncludesTax')
  const partyTypeCount = countDefaultedRows(plan, 'partyType')
  if (taxRateCount + priceCount + partyTypeCount === 0) return null
  return (
    <Card>
      {taxRateCount > 0 && (
        <TaxRateField
          label={t('imports.blankTaxRate', describeCount(taxRateCount))}
          value={defaults.taxRateBps}
          onChange={(taxRateBps) => onDefaultsChange({ ...defaults, taxRateBps })}
        />
      )}
      {priceCount > 0 && (
        <SwitchField
          label={t('imports.pricesIncludeTax')}
          hint={t('imports.whereNotStated')}
          value={defaults.priceIncludesTax}
          onChange={(priceIncludesTax) => onDefaultsChange({ ...defaults, priceIncludesTax })}
        />
      )}
      {partyTypeCount > 0 && (
        <ChoiceField
          label={t('imports.blankPartyType', describeCount(partyTypeCount))}
          options={PARTY_TYPES.map((value) => ({ value, label: t(`parties.type.${value}`) }))}
          value={defaults.partyType}
          onChange={(partyType) => onDefaultsChange({ ...defaults, partyType })}
        />
      )}
    </Card>
  )
}
