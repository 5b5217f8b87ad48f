import { useEffect, useState } from 'react'

import { useServices } from '@/hooks/use-services'
import type { AppServices } from '@/platform/services'

/** Returns null until `load` resolves, and throws its failure to the nearest error boundary. */
export function useStartupValue<Value extends object>(
  load: (services: AppServices) => Promise<Value>,
): Value | null {
  const services = useServices()
  const [value, setValue] = useState<Value | null>(null)
  const [error, setError] = useState<unknown>(null)
  useEffect(() => void load(services).then(setValue, setError), [load, services])
  if (error) throw error
  return value
}
