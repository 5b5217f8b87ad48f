import { useRef, useState } from 'react'

import { useFeedback } from './use-feedback'

export interface Action<Parameters extends unknown[]> {
  /** Never rejects. A call while the action is running is ignored, so a double tap runs it once. */
  run(...parameters: Parameters): Promise<void>
  isRunning: boolean
}

/** Wraps an asynchronous user action with a busy state and an error toast. */
export function useAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
): Action<Parameters> {
  const { showError } = useFeedback()
  const [isRunning, setIsRunning] = useState(false)
  const isRunningRef = useRef(false)

  async function run(...parameters: Parameters): Promise<void> {
    if (isRunningRef.current) return
    isRunningRef.current = true
    setIsRunning(true)
    try {
      await action(...parameters)
    } catch (error) {
      showError(error)
    } finally {
      isRunningRef.current = false
      setIsRunning(false)
    }
  }

  return { run, isRunning }
}
