import { beforeEach, expect, jest, test } from '@jest/globals'
import { router, Stack } from 'expo-router'
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library'
import { Text } from 'react-native'

import { ServicesContext } from '@/hooks/use-services'
import type { AppServices } from '@/platform/services'

import { CrashBoundary } from './crash-boundary'

const renderError = new Error('Render failed')
const reportError = jest.fn()
const services = { crashReporter: { reportError } } as Partial<AppServices> as AppServices

const routes = {
  _layout: () => (
    <ServicesContext value={services}>
      <CrashBoundary scope="screen">
        <Stack />
      </CrashBoundary>
    </ServicesContext>
  ),
  index: () => <Text>Dashboard</Text>,
  broken: () => {
    throw renderError
  },
}

beforeEach(() => {
  reportError.mockClear()
  jest.spyOn(console, 'error').mockReturnValue()
})

test('a render error is reported', () => {
  renderRouter(routes, { initialUrl: '/broken' })

  expect(reportError).toHaveBeenCalledWith(renderError)
})

test('Go to Home leaves a screen that always throws', () => {
  renderRouter(routes)
  act(() => router.push('/broken'))

  fireEvent.press(screen.getByRole('button', { name: 'Go to Home' }))

  expect(screen.queryByText('Dashboard')).not.toBeNull()
})
