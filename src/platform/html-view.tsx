import type { ReactNode } from 'react'
import { WebView } from 'react-native-webview'

/** Fills its parent with a page that cannot scroll or navigate. */
export interface HtmlViewProps {
  html: string
  /** The accessible name. */
  title: string
  /** Runs after each load. It replies with `window.ReactNativeWebView.postMessage(text)`. */
  script: string
  onMessage(message: string): void
}

export function HtmlView({ html, title, script, onMessage }: HtmlViewProps): ReactNode {
  return (
    <WebView
      aria-label={title}
      source={{ html }}
      // The library opens a URL outside `originWhitelist` in the browser instead of asking below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      injectedJavaScript={script}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      dataDetectorTypes={['none']}
      // Android would otherwise apply the system font size, which paper does not have.
      textZoom={100}
      scrollEnabled={false}
      overScrollMode="never"
      showsVerticalScrollIndicator={false}
      setBuiltInZoomControls={false}
    />
  )
}
