import { useState, type ReactNode } from 'react'

import { ChoiceField } from '@/components/form/choice-field'
import { Chip } from '@/components/ui/chip'
import { useTranslate } from '@/i18n/use-translate'
import { formatPercent } from '@/lib/number-format'

import { COMMON_TAX_RATES_BPS, TAX_RATES_BPS } from '../tax-rates'

interface TaxRateFieldProps {
  label?: string
  value: number | null
  onChange(taxRateBps: number): void
}

export function TaxRateField({ label, value, onChange }: TaxRateFieldProps): ReactNode {
  const t = useTranslate()
  const [isExpanded, setIsExpanded] = useState(false)
  const showsAllRates = isExpanded || (value !== null && !COMMON_TAX_RATES_BPS.includes(value))
  const rates = showsAllRates ? TAX_RATES_BPS : COMMON_TAX_RATES_BPS
  return (
    <ChoiceField
      label={label ?? t('gst.taxRate')}
      options={rates.map((rate) => ({ value: rate, label: formatPercent(rate) }))}
      value={value}
      onChange={onChange}
      trailing={
        !showsAllRates && <Chip label={t('gst.otherRates')} onPress={() => setIsExpanded(true)} />
      }
    />
  )
}
