import { useLocalSearchParams } from 'expo-router'

/** The `[id]` segment of the route. An id that names no record fails when the screen loads it. */
export function useRouteId(): string {
  return String(useLocalSearchParams().id)
}
