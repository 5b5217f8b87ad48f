import { spawn, type ChildProcess } from 'node:child_process'
import { once } from 'node:events'

/** Without these, the Expo CLI contacts Expo's servers and fails when there is no internet. */
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
}

/** `projectDirectory` selects the entry: the root for production, dev/ for the preview. */
export function spawnExpo(
  projectDirectory: string,
  options: string[],
  environment: Record<string, string> = {},
): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...options], {
    cwd: projectDirectory,
    stdio: 'inherit',
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
  })
}

export async function runExpo(...parameters: Parameters<typeof spawnExpo>): Promise<void> {
  const [exitCode] = await once(spawnExpo(...parameters), 'exit')
  if (exitCode !== 0)
    throw new Error(`expo ${parameters[1].join(' ')} exited with code ${exitCode}`)
}
