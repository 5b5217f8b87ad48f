import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { IconButton } from '@/components/ui/icon-button'
import { useIsLocked } from '@/hooks/use-is-locked'
import { useServices } from '@/hooks/use-services'
import { useTranslate } from '@/i18n/use-translate'
import type { BarcodeCameraProps } from '@/platform/barcode-camera'
import { createStyles } from '@/theme/theme'
import { radius, spacing } from '@/theme/tokens'

interface ViewfinderProps extends Omit<BarcodeCameraProps, 'isTorchOn'> {
  /** The camera stays mounted while hidden, so that it notices when access is granted. */
  isHidden: boolean
}

export function Viewfinder({ isHidden, ...camera }: ViewfinderProps): ReactNode {
  const t = useTranslate()
  const styles = useStyles()
  const { BarcodeCamera } = useServices()
  const isLocked = useIsLocked()
  const [isTorchOn, setIsTorchOn] = useState(false)
  return (
    <View style={[styles.viewfinder, isHidden && styles.hidden]}>
      {!isLocked && <BarcodeCamera {...camera} isTorchOn={isTorchOn} />}
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>
        <View style={styles.target} />
      </View>
      <View style={styles.torch}>
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          label={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
          color={isTorchOn ? 'brandAmber' : 'onNavigation'}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  )
}

const useStyles = createStyles((colors) => ({
  viewfinder: {
    height: 200,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.navigationBackground,
  },
  hidden: { display: 'none' },
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  target: {
    width: '64%',
    height: '56%',
    borderWidth: 2,
    borderRadius: radius.field,
    borderColor: colors.brandAmber,
  },
  torch: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.backdrop,
  },
}))
