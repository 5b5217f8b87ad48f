import type { ReactNode } from 'react'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { Column } from '@/components/layout/flex'
import { Notice } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import { usePermission, useWorkspace } from '@/features/businesses/components/use-workspace'
import { useTranslate } from '@/i18n/use-translate'
import { formatMoneyShort } from '@/lib/number-format'
import { createStyles } from '@/theme/theme'
import { radius } from '@/theme/tokens'

import { buildQrSvgPath } from '../qr-code'
import { buildUpiUri } from '../upi'

const QR_SIZE = 220

/** The code that a customer scans from the screen to pay `amountPaise`. */
export function UpiQr({ amountPaise }: { amountPaise: number }): ReactNode {
  const t = useTranslate()
  const styles = useStyles()
  const { business } = useWorkspace()
  const canManageBusiness = usePermission('manage_business')
  if (business.upiId === null) {
    const message = t(canManageBusiness ? 'printing.upi.addId' : 'printing.upi.askOwner')
    return <Notice tone="primary" icon="qr-code-outline" message={message} />
  }

  const uri = buildUpiUri(business, amountPaise)
  if (uri === null) return null
  const { viewBox, path } = buildQrSvgPath(uri)
  const label = t('printing.upi.caption', { amount: formatMoneyShort(amountPaise) })
  return (
    <Column align="center" gap="xs">
      <View accessible role="img" aria-label={label} style={styles.code}>
        <Svg width={QR_SIZE} height={QR_SIZE} viewBox={viewBox}>
          <Path d={path} fill="black" />
        </Svg>
      </View>
      <Text variant="caption">{business.upiId}</Text>
    </Column>
  )
}

const useStyles = createStyles((colors) => ({
  code: { borderRadius: radius.card, backgroundColor: colors.paper },
}))
