/** Runs index.tsx on real SQLite and the in-memory backend. Import it before any adapter. */
import './jest-native-modules'

import { afterEach, beforeEach, jest } from '@jest/globals'
import { configure, fireEvent, render, screen } from '@testing-library/react-native'
import axios from 'axios'
import type { ComponentType } from 'react'
import { AppRegistry } from 'react-native'

import { CREDENTIALS_KEY, saveCredentials } from '@/features/auth/credentials'
import { secureStore } from '@/platform/secure-store'

import { openOwnerDevice, type TestDevice } from './test-devices'
import { createTestNetwork } from './test-network'
import { createMemoryBackend } from '../backend/memory-backend'
import { signInByEmail } from '../mailbox'

export const backend = createMemoryBackend()
export const appNetwork = createTestNetwork(backend)

/** Node has these. Hermes, with the polyfills of React Native and Expo, does not. */
function removeNodeOnlyApis(): void {
  const nodeOnlyApis: [object, string[]][] = [
    [globalThis, ['crypto', 'CompressionStream', 'DecompressionStream', 'FinalizationRegistry']],
    [Array.prototype, ['toSorted']],
    [
      Intl,
      ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
    ],
  ]
  for (const [owner, names] of nodeOnlyApis) {
    for (const name of names) Reflect.deleteProperty(owner, name)
  }
}

function loadProductionEntry(): ComponentType {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com'
  axios.defaults.adapter = appNetwork.adapter
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent')
  jest.requireActual('../../index')
  const [, getComponent] = registerComponent.mock.calls.find(([name]) => name === 'main')!
  return getComponent()
}

removeNodeOnlyApis()
const App = loadProductionEntry()
configure({ asyncUtilTimeout: 60_000 })

// Queries and sync finish between a test's steps, outside act(). Tests wait for what is shown.
beforeEach(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }))

afterEach(async () => {
  appNetwork.clearInterceptor()
  await secureStore.deleteItem(CREDENTIALS_KEY)
})

export function launchApp(): void {
  render(<App />)
}

/** Only the database files and the secure store carry over, as after process death. */
export function restartApp(): void {
  screen.unmount()
  launchApp()
}

/** Launches the app signed in to a new business, and returns the owner's other device. */
export async function launchAsOwner(): Promise<TestDevice> {
  const otherDevice = await openOwnerDevice(backend)
  const session = await signInByEmail(backend, otherDevice.email)
  await saveCredentials(secureStore, { ...session, issuedAt: Date.now() })
  launchApp()
  return otherDevice
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }))
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text)
}

/** Starts on the dashboard, and leaves an unsaved sale with one free-text line open. */
export async function enterSale(description: string, rate: string): Promise<void> {
  await pressButton('New Sale')
  await pressButton('Search or add an item')
  await pressButton('Add to this bill only')
  await fillField('Description', description)
  await fillField('Rate', rate)
  await pressButton('Done')
  await screen.findByLabelText(`Quantity of ${description}: 1`)
}

/** Starts on the dashboard, and leaves the empty form for a new store open. */
export async function openStoreForm(): Promise<void> {
  await pressButton('Open menu')
  await pressButton('Add business or store')
  await pressButton(/^New store/)
  await screen.findByLabelText('Store name')
}
