import { CameraView, useCameraPermissions, type BarcodeSettings } from 'expo-camera'
import { useEffect, useEffectEvent, type ReactNode } from 'react'
import { AppState, StyleSheet } from 'react-native'

export type CameraProblem = 'denied' | 'unavailable'

export interface BarcodeCameraProps {
  isTorchOn: boolean
  /** Called repeatedly for as long as `code` is in view. */
  onCode(code: string): void
  onProblemChange(problem: CameraProblem | null): void
}

// No QR codes: the one on a pack holds a web address, and would be read along with its barcode.
const SCANNER_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'code39', 'code93', 'itf14'],
}

/** Fills its parent with the back camera's picture, and asks for permission at first use. */
export function BarcodeCamera({
  isTorchOn,
  onCode,
  onProblemChange,
}: BarcodeCameraProps): ReactNode {
  const [permission, , refreshPermission] = useCameraPermissions({ request: true })
  const isDenied = permission?.granted === false

  const reportProblem = useEffectEvent(onProblemChange)
  useEffect(() => {
    reportProblem(isDenied ? 'denied' : null)
  }, [isDenied])

  // The user can grant access in the system settings and come back.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshPermission()
    })
    return () => subscription.remove()
  }, [refreshPermission])

  if (!permission?.granted) return null
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onCode(data)}
      onMountError={() => onProblemChange('unavailable')}
    />
  )
}
