import { useMemo, useState, type ReactNode } from 'react'
import { View } from 'react-native'

import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import type { TemplateId } from '@/db/schema'
import { useTranslate } from '@/i18n/use-translate'
import { createStyles } from '@/theme/theme'
import { spacing } from '@/theme/tokens'

import { PaperView } from './paper-view'
import type { PrintModel } from '../models/print-model'

const LAYOUT_WIDTH = 360

interface TemplateThumbnailProps {
  model: PrintModel
  templateId: TemplateId
  isSelected: boolean
  onPress(): void
}

export function TemplateThumbnail({
  model,
  templateId,
  isSelected,
  onPress,
}: TemplateThumbnailProps): ReactNode {
  const t = useTranslate()
  const styles = useStyles()
  const [width, setWidth] = useState(0)
  const thumbnailModel = useMemo(() => ({ ...model, templateId }), [model, templateId])
  const name = t(`printing.template.${templateId}`)
  return (
    <Touchable
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.option}
    >
      <View aria-hidden style={[styles.frame, isSelected && styles.selectedFrame]}>
        <View style={styles.crop} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
          <View style={[styles.page, { transform: [{ scale: width / LAYOUT_WIDTH }] }]}>
            <PaperView model={thumbnailModel} title={name} />
          </View>
        </View>
      </View>
      <Text variant="label" align="center" color={isSelected ? 'primary' : 'mutedForeground'}>
        {name}
      </Text>
    </Touchable>
  )
}

const useStyles = createStyles((colors) => ({
  option: { flex: 1, gap: 2 },
  frame: { padding: 2, borderWidth: 2, borderRadius: spacing.sm, borderColor: 'transparent' },
  selectedFrame: { borderColor: colors.primary },
  crop: {
    aspectRatio: 0.8,
    overflow: 'hidden',
    borderRadius: spacing.xs,
    backgroundColor: colors.paper,
  },
  page: { position: 'absolute', width: LAYOUT_WIDTH, transformOrigin: 'top left' },
}))
