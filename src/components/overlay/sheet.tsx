import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet'
import { useLayoutEffect, useRef, type ReactNode } from 'react'
import { Keyboard, StyleSheet, View, type ViewProps } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { FieldScope } from '@/components/form/field-scope'
import { Row } from '@/components/layout/flex'
import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { useBackHandler } from '@/hooks/use-back-handler'
import { useTranslate } from '@/i18n/use-translate'
import { createStyles } from '@/theme/theme'
import { MOTION_DURATION_MS, radius, spacing } from '@/theme/tokens'

import { Backdrop } from './backdrop'
import { Overlay } from './overlay-host'

const TALL_SNAP_POINTS = ['100%']
const ANIMATION = { duration: MOTION_DURATION_MS }

export interface SheetProps {
  title: string
  onClose(): void
  /**
   * They render in a portal, one update behind the parent. Keep a text field's state in a form or
   * in a component inside the sheet, or its cursor jumps.
   */
  children: ReactNode
  /** Full height, for children that scroll themselves. Otherwise the sheet fits its children. */
  isTall?: boolean
  /** Set this while `onClose` may keep the sheet open, because a drag has already hidden it. */
  isDragDisabled?: boolean
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet(props: SheetProps): ReactNode {
  useBackHandler(props.onClose)
  useLayoutEffect(() => Keyboard.dismiss(), [])
  return (
    <Overlay>
      <SheetFrame {...props} />
    </Overlay>
  )
}

function SheetFrame({
  title,
  onClose,
  children,
  isTall = false,
  isDragDisabled = false,
}: SheetProps): ReactNode {
  const t = useTranslate()
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height)
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null)
  const bottomInset = keyboardHeight > 0 ? 0 : insets.bottom

  const header = (
    <Row justify="space-between" style={styles.header}>
      <Text role="heading" variant="title" numberOfLines={2}>
        {title}
      </Text>
      <IconButton
        icon="close"
        label={t('common.close')}
        color="mutedForeground"
        onPress={onClose}
      />
    </Row>
  )
  return (
    <View role="dialog" aria-modal aria-label={title} style={StyleSheet.absoluteFill}>
      <Backdrop onPress={onClose} />
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        topInset={insets.top + spacing.xxl}
        // Without the patch in patches/, a sheet that must rise to the top stays under the keyboard.
        bottomInset={keyboardHeight}
        snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
        enableDynamicSizing={!isTall}
        enableContentPanningGesture={false}
        enablePanDownToClose={!isDragDisabled}
        animationConfigs={ANIMATION}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={onClose}
      >
        {isTall ? (
          <View style={[styles.content, { flex: 1, paddingBottom: bottomInset }]}>
            {header}
            {children}
          </View>
        ) : (
          <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
            <FieldScope
              scrollRef={scrollRef}
              style={[styles.content, { paddingBottom: bottomInset + spacing.lg }]}
            >
              {header}
              {children}
            </FieldScope>
          </BottomSheetScrollView>
        )}
      </BottomSheet>
    </View>
  )
}

// The library's own background and handle announce themselves to screen readers in English.
function SheetBackground({ style }: Pick<ViewProps, 'style'>): ReactNode {
  return <View style={[style, useStyles().background]} />
}

function SheetHandle(): ReactNode {
  return <View style={useStyles().handle} />
}

const useStyles = createStyles((colors) => ({
  background: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  header: { marginRight: -spacing.md, marginBottom: -spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
}))
