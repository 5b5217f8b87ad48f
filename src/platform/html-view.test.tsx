import { expect, jest, test } from '@jest/globals'
import { fireEvent, render, screen } from '@testing-library/react-native'

import { HtmlView } from './html-view'

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }))

function renderWebView(onMessage = jest.fn()) {
  render(<HtmlView html="<p>Bill</p>" title="Bill preview" script="" onMessage={onMessage} />)
  return screen.getByLabelText('Bill preview')
}

test('a message from the page reaches onMessage', () => {
  const onMessage = jest.fn()

  fireEvent(renderWebView(onMessage), 'message', { nativeEvent: { data: '512' } })

  expect(onMessage).toHaveBeenCalledWith('512')
})

test.each([
  ['about:blank', true],
  ['https://example.com/', false],
])('loading %s is allowed: %s', (url, expected) => {
  expect(renderWebView().props.onShouldStartLoadWithRequest({ url })).toBe(expected)
})
