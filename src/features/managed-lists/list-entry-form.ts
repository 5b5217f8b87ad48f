import { z } from 'zod'

import { rejectField, shortTextSchema } from '@/lib/field-schemas'

import type { ListEntry } from './managed-list-repository'

type ListEntryValues = Pick<ListEntry, 'name'>

/** Refuses a name that one of `otherEntries` has, ignoring case. */
export function createListEntrySchema(
  otherEntries: readonly ListEntry[],
): z.ZodType<ListEntryValues, ListEntryValues> {
  const takenNames = new Set(otherEntries.map((entry) => entry.name.toLowerCase()))
  return z.object({
    name: shortTextSchema.transform((name, context) =>
      takenNames.has(name.toLowerCase())
        ? rejectField(context, 'managedLists.duplicateName')
        : name,
    ),
  })
}
