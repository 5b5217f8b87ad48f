import type { ReactNode, SyntheticEvent } from 'react'

import type { HtmlViewProps } from '@/platform/html-view'

/** An iframe in place of the WebView. As on a phone, `script` runs outside the page's own policy. */
export function HtmlView({ html, title, script, onMessage }: HtmlViewProps): ReactNode {
  function runScript(event: SyntheticEvent<HTMLIFrameElement>): void {
    const bridge = { ReactNativeWebView: { postMessage: onMessage } }
    new Function('window', 'document', script)(bridge, event.currentTarget.contentDocument)
  }
  return (
    <iframe
      title={title}
      srcDoc={html}
      onLoad={runScript}
      style={{ width: '100%', height: '100%', border: 0 }}
    />
  )
}
