import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'

import { recordColumns } from './columns'
import type { Permission, RegistrationType, Role, TemplateId } from './enums'

export const businesses = sqliteTable('businesses', {
  ...recordColumns,
  name: text().notNull(),
  legalName: text(),
  gstin: text(),
  stateCode: text().notNull(),
  registrationType: text().$type<RegistrationType>().notNull(),
  address: text(),
  phone: text(),
  upiId: text(),
  bankName: text(),
  bankAccountNumber: text(),
  bankIfsc: text(),
  terms: text(),
  logoImageHash: text(),
  signatureImageHash: text(),
  defaultTemplateId: text().$type<TemplateId>().notNull(),
  booksLockedThrough: text(),
  booksLockedAt: integer(),
})

export const stores = sqliteTable('stores', {
  ...recordColumns,
  name: text().notNull(),
  address: text(),
  isActive: integer({ mode: 'boolean' }).notNull(),
  deletedAt: integer(),
})

/** Resolves each record's `createdBy` to a name. */
export const staffNames = sqliteTable('staff_names', {
  ...recordColumns,
  userId: text().notNull(),
  name: text().notNull(),
})

/** The signed-in user's own active memberships, as of the latest sync. */
export const memberships = sqliteTable('memberships', {
  businessId: text().primaryKey(),
  role: text().$type<Role>().notNull(),
  permissions: text({ mode: 'json' }).$type<Permission[]>().notNull(),
  storeIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  deviceCode: text(),
})

export type Business = typeof businesses.$inferSelect
export type Store = typeof stores.$inferSelect
export type StaffName = typeof staffNames.$inferSelect
export type Membership = typeof memberships.$inferSelect
