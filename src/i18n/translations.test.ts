import { flattenObject, mapValues } from 'es-toolkit'
import { expect, test } from 'vitest'

import * as en from './en'
import * as hi from './hi'

const english: Record<string, string> = flattenObject({ ...en })
const hindi: Record<string, string> = flattenObject({ ...hi })

const PLACEHOLDER = /\{\{\w+\}\}/g

/** A singular form may spell out its count. */
function listPlaceholders(message: string, key: string) {
  const placeholders = new Set(message.match(PLACEHOLDER))
  if (key.endsWith('_one')) placeholders.delete('{{count}}')
  return [...placeholders].sort()
}

test('Hindi has exactly the keys of English', () => {
  expect(Object.keys(hindi).sort()).toEqual(Object.keys(english).sort())
})

test('each Hindi message has the placeholders of its English one', () => {
  expect(mapValues(hindi, listPlaceholders)).toEqual(mapValues(english, listPlaceholders))
})

test('no Hindi message is left in English', () => {
  const untranslated = Object.entries(hindi).filter(([, message]) => {
    const words = message.replace(PLACEHOLDER, '').replace(/\S+@\S+/, '')
    return /\b[a-z]{3,}/.test(words) && !/[\u0900-\u097f]/.test(words)
  })

  expect(untranslated).toEqual([])
})
