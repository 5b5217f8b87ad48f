import { useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { FieldFrame } from '@/components/form/field-frame'
import { Column, Row } from '@/components/layout/flex'
import { MenuSheet } from '@/components/overlay/menu-sheet'
import { IconButton } from '@/components/ui/icon-button'
import { IconTile } from '@/components/ui/icon-tile'
import { Notice } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { useSession } from '@/features/auth/components/use-session'
import { useAction } from '@/hooks/use-action'
import { useServices } from '@/hooks/use-services'
import { useTranslate } from '@/i18n/use-translate'
import type { ImageSource } from '@/platform/image-picker'
import { spacing } from '@/theme/tokens'

import { MAX_IMAGE_EDGE_PIXELS, saveImage } from '../image-service'
import { StoredImage } from './stored-image'

const PREVIEW_SIZE = 64

interface ImageFieldProps {
  label: string
  businessId: string
  /** The image's hash. */
  value: string | null
  onChange(hash: string | null): void
}

export function ImageField({ label, businessId, value, onChange }: ImageFieldProps): ReactNode {
  const t = useTranslate()
  const { context } = useSession()
  const { imagePicker, cryptography, links } = useServices()
  const [isMenuOpen, setIsMenuOpen] = useState(false)
  const [isDenied, setIsDenied] = useState(false)

  const pickImage = useAction(async (source: ImageSource) => {
    const result = await imagePicker.pickImage(source, MAX_IMAGE_EDGE_PIXELS)
    setIsDenied(result === 'denied')
    if (result === 'denied' || result === 'cancelled') return
    onChange(await saveImage({ ...context, businessId }, cryptography, result))
  })

  return (
    <FieldFrame label={label}>
      <Column gap="md">
        <Row>
          <Touchable
            aria-label={t('images.choose', { label })}
            aria-busy={pickImage.isRunning}
            disabled={pickImage.isRunning}
            onPress={() => setIsMenuOpen(true)}
            style={styles.picker}
          >
            <StoredImage
              businessId={businessId}
              hash={value}
              size={PREVIEW_SIZE}
              fallback={<IconTile icon="camera-outline" size={PREVIEW_SIZE} />}
            />
            <Text variant="heading" color="primary">
              {t(value === null ? 'images.add' : 'images.change')}
            </Text>
          </Touchable>
          {value !== null && (
            <IconButton
              icon="trash-outline"
              label={t('common.clearField', { label })}
              color="mutedForeground"
              onPress={() => onChange(null)}
            />
          )}
        </Row>
        {isDenied && (
          <Notice
            message={t('images.denied')}
            action={{ label: t('common.openSettings'), onPress: links.openAppSettings }}
          />
        )}
      </Column>
      {isMenuOpen && (
        <MenuSheet
          title={label}
          onClose={() => setIsMenuOpen(false)}
          actions={[
            {
              label: t('images.camera'),
              icon: 'camera-outline',
              onPress: () => pickImage.run('camera'),
            },
            {
              label: t('images.gallery'),
              icon: 'images-outline',
              onPress: () => pickImage.run('gallery'),
            },
          ]}
        />
      )}
    </FieldFrame>
  )
}

const styles = StyleSheet.create({
  picker: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
})
