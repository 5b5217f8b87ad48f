import { useAlertNavigation } from './use-alert-navigation'
import { useAlertSchedule } from './use-alert-schedule'

/** A separate component, so that a new plan or route does not re-render the navigator. */
export function AlertEffects(): null {
  useAlertSchedule()
  useAlertNavigation()
  return null
}
