import { delay } from 'es-toolkit'
import { useEffect, useRef, useState } from 'react'

import type { ProgressCallback } from '@/lib/progress'

export interface ProgressTask {
  /** Resolves to null when the task is cancelled. Starting a task cancels the one before it. */
  run<Result>(task: (reportProgress: ProgressCallback) => Promise<Result>): Promise<Result | null>
  cancel(): void
  /** Null while no task is running. */
  fraction: number | null
}

/** Runs long work that yields to the screen at each progress report. Unmounting cancels it. */
export function useProgressTask(): ProgressTask {
  const [fraction, setFraction] = useState<number | null>(null)
  const controllerRef = useRef<AbortController>(null)
  useEffect(() => () => controllerRef.current?.abort(), [])

  function cancel(): void {
    controllerRef.current?.abort()
    setFraction(null)
  }

  const run: ProgressTask['run'] = async (task) => {
    cancel()
    const controller = new AbortController()
    controllerRef.current = controller
    const reportProgress: ProgressCallback = (newFraction) => {
      if (!controller.signal.aborted) setFraction(Math.floor(newFraction * 100) / 100)
      return delay(0, { signal: controller.signal })
    }
    try {
      await reportProgress(0)
      return await task(reportProgress)
    } catch (error) {
      if (controller.signal.aborted) return null
      throw error
    } finally {
      // A stream that reads ahead can still report progress after the task has ended.
      controller.abort()
      if (controllerRef.current === controller) setFraction(null)
    }
  }

  return { run, cancel, fraction }
}
