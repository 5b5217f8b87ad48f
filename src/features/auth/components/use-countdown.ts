import { useEffect, useState } from 'react'

const SECOND_MS = 1000

interface Countdown {
  remainingSeconds: number
  restart(): void
}

/** Reads the clock, because timers stop while the user is in their mail app. */
export function useCountdown(durationSeconds: number): Countdown {
  const [startTime, setStartTime] = useState(Date.now)
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds)

  useEffect(() => {
    const timer = setInterval(() => {
      const elapsedSeconds = Math.round((Date.now() - startTime) / SECOND_MS)
      setRemainingSeconds(Math.max(0, durationSeconds - elapsedSeconds))
    }, SECOND_MS)
    return () => clearInterval(timer)
  }, [startTime, durationSeconds])

  function restart(): void {
    setStartTime(Date.now())
    setRemainingSeconds(durationSeconds)
  }
  return { remainingSeconds, restart }
}
