import { confirmAction, type Confirmation } from '@/components/overlay/dialog'

import { useAction, type Action } from './use-action'

/** Like `useAction`, but runs `action` only after the user has accepted `confirmation`. */
export function useConfirmedAction(
  confirmation: Confirmation,
  action: () => Promise<unknown>,
): Action<[]> {
  return useAction(async () => {
    if (await confirmAction(confirmation)) await action()
  })
}
