import { useMemo, useState, type ReactNode } from 'react'
import { View } from 'react-native'

import { PendingState } from '@/components/data/query-view'
import { useServices } from '@/hooks/use-services'
import { createStyles } from '@/theme/theme'
import { shadows, spacing } from '@/theme/tokens'

import type { PrintModel } from '../models/print-model'
import { renderPage } from '../print-page'
import { usePrintFonts } from './use-print-fonts'
import { buildTemplatePage } from '../templates/template-page'

const ESTIMATED_HEIGHT = 480

/** Shrinks a page whose figures are too wide for the screen, and reports the page's height. */
const MEASURE_SCRIPT = `
  const { body, documentElement: root } = document
  document.fonts.ready.then(() => {
    if (root.scrollWidth > root.clientWidth) body.style.zoom = 0.96 * root.clientWidth / root.scrollWidth
    const reportHeight = () => window.ReactNativeWebView.postMessage(String(root.offsetHeight + 1))
    new ResizeObserver(() => root.offsetHeight > 0 && reportHeight()).observe(root)
  })
`

interface PaperViewProps {
  model: PrintModel
  /** The accessible name. */
  title: string
}

/** Shows `model` in its real template, as tall as its content. */
export function PaperView({ model, title }: PaperViewProps): ReactNode {
  const styles = useStyles()
  const { HtmlView } = useServices()
  const fonts = usePrintFonts()
  const [height, setHeight] = useState(ESTIMATED_HEIGHT)
  const html = useMemo(
    () => fonts.data && renderPage(buildTemplatePage(model), fonts.data),
    [model, fonts.data],
  )
  if (html === undefined) return <PendingState query={fonts} />
  return (
    <View style={[styles.paper, { height }]}>
      <HtmlView
        html={html}
        title={title}
        script={MEASURE_SCRIPT}
        onMessage={(message) => setHeight(Number(message))}
      />
    </View>
  )
}

const useStyles = createStyles((colors) => ({
  paper: {
    overflow: 'hidden',
    borderRadius: spacing.sm,
    backgroundColor: colors.paper,
    boxShadow: shadows.card,
    // Touches go to the scroll view or button around the page.
    pointerEvents: 'none',
  },
}))
