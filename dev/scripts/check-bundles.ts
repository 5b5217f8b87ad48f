/** Exports the production entry for Android and iOS, and fails if a bundle has a dev/ module. */
import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

import { OUTPUT_DIRECTORY, ROOT_DIRECTORY } from './paths'
import { runExpo } from '../node/expo'

const PLATFORMS = ['android', 'ios']
const BUNDLE_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'bundles')
const FORBIDDEN_SOURCE = /^\/?(dev|e2e|bench)\/|\.test\.tsx?$|\/react-native-web\//

function readBundleSources(platform: string): string[] {
  const directory = path.join(BUNDLE_DIRECTORY, '_expo/static/js', platform)
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'))
    .flatMap((sourceMap) => (JSON.parse(sourceMap) as { sources: string[] }).sources)
}

async function checkBundles(): Promise<void> {
  const options = ['export', '--source-maps', '--output-dir', BUNDLE_DIRECTORY]
  // The Hermes compiler has no Linux build for Arm.
  if (process.platform === 'linux' && process.arch !== 'x64') options.push('--no-bytecode')
  await runExpo(ROOT_DIRECTORY, options, { EXPO_PUBLIC_API_URL: 'https://api.example.com' })

  for (const platform of PLATFORMS) {
    const sources = readBundleSources(platform)
    if (!sources.some((source) => /^\/?src\/app-root\.tsx$/.test(source))) {
      throw new Error(`The ${platform} source map does not list src/app-root.tsx`)
    }
    const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source))
    if (forbiddenSources.length > 0) {
      throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`)
    }
    console.log(`${platform}: ${sources.length} modules, none from dev/`)
  }
}

void checkBundles()
