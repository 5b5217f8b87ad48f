CREATE TABLE `businesses` (
	`id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`created_by` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`synced_at` integer,
	`name` text NOT NULL,
	`legal_name` text,
	`gstin` text,
	`state_code` text NOT NULL,
	`registration_type` text NOT NULL,
	`address` text,
	`phone` text,
	`upi_id` text,
	`bank_name` text,
	`bank_account_number` text,
	`bank_ifsc` text,
	`terms` text,
	`logo_image_hash` text,
	`signature_image_hash` text,
	`default_template_id` text NOT NULL,
	`books_locked_through` text,
	`books_locked_at` integer
);
--> statement-breakpoint
CREATE TABLE `memberships` (
	`business_id` text PRIMARY KEY NOT NULL,
	`role` text NOT NULL,
	`permissions` text NOT NULL,
	`store_ids` text NOT NULL,
	`device_code` text
);
--> statement-breakpoint
CREATE TABLE `staff_names` (
	`id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`created_by` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`synced_at` integer,
	`user_id` text NOT NULL,
	`name` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `stores` (
	`id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`created_by` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`synced_at` integer,
	`name` text NOT NULL,
	`address` text,
	`is_active` integer NOT NULL,
	`deleted_at` integer
);
--> statement-breakpoint
CREATE TABLE `document_charges` (
	`document_id` text NOT NULL,
	`position` integer NOT NULL,
	`id` text NOT NULL,
	`label` text NOT NULL,
	`tax_rate_bps` integer NOT NULL,
	`taxable_paise` integer NOT NULL,
	`cgst_paise` integer NOT NULL,
	`sgst_paise` integer NOT NULL,
	`igst_paise` integer NOT NULL,
	PRIMARY KEY(`document_id`, `position`)
);
--> statement-breakpoint
CREATE TABLE `document_lines` (
	`document_id` text NOT NULL,
	`position` integer NOT NULL,
	`id` text NOT NULL,
	`item_id` text,
	`source_line_id` text,
	`description` text NOT NULL,
	`hsn_sac` text,
	`unit` text NOT NULL,
	`is_service` integer NOT NULL,
	`quantity_milli` integer NOT NULL,
	`rate_paise` integer NOT NULL,
	`price_includes_tax` integer NOT NULL,
	`discount_bps` integer NOT NULL,
	`tax_rate_bps` integer NOT NULL,
	`zero_rate_type` text NOT NULL,
	`line_discount_paise` integer NOT NULL,
	`bill_discount_paise` integer NOT NULL,
	`taxable_paise` integer NOT NULL,
	`cgst_paise` integer NOT NULL,
	`sgst_paise` integer NOT NULL,
	`igst_paise` integer NOT NULL,
	`stock_change_milli` integer NOT NULL,
	PRIMARY KEY(`document_id`, `position`)
);
--> statement-breakpoint
CREATE TABLE `documents` (
	`id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`created_by` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`synced_at` integer,
	`store_id` text NOT NULL,
	`type` text NOT NULL,
	`number` text NOT NULL,
	`date` text NOT NULL,
	`due_date` text,
	`cancelled_at` integer,
	`cancel_reason` text,
	`taxable_paise` integer NOT NULL,
	`cgst_paise` integer NOT NULL,
	`sgst_paise` integer NOT NULL,
	`igst_paise` integer NOT NULL,
	`bill_discount_paise` integer NOT NULL,
	`bill_discount_bps` integer,
	`round_off_paise` integer NOT NULL,
	`grand_total_paise` integer NOT NULL,
	`place_of_supply` text NOT NULL,
	`is_gst` integer NOT NULL,
	`party_id` text,
	`party_name` text,
	`party_address` text,
	`party_phone` text,
	`party_gstin` text,
	`party_state_code` text,
	`business_name` text NOT NULL,
	`business_legal_name` text,
	`business_address` text,
	`business_gstin` text,
	`business_state_code` text NOT NULL,
	`business_registration_type` text NOT NULL,
	`revision_id` text NOT NULL,
	`source_document_id` text,
	`original_number` text,
	`original_date` text,
	`supplier_bill_number` text,
	`supplier_bill_date` text,
	`notes` text,
	`template_id` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `documents_by_date` ON `documents` (`business_id`,`date`,`id`,`store_id`,`type`,`cancelled_at`,`grand_total_paise`,`number`,`party_name`,`supplier_bill_number`);--> statement-breakpoint
CREATE INDEX `documents_by_number` ON `documents` (`number`);--> statement-breakpoint
CREATE INDEX `documents_by_party` ON `documents` (`party_id`,`date`,`id`) WHERE party_id IS NOT NULL;--> statement-breakpoint
CREATE INDEX `documents_by_source` ON `documents` (`source_document_id`) WHERE source_document_id IS NOT NULL;--> statement-breakpoint
CREATE TABLE `pending_documents` (
	`id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `drafts` (
	`id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`store_id` text NOT NULL,
	`route_key` text,
	`content` text NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `expense_categories` (
	`id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`created_by` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`synced_at` integer,
	`name` text NOT NULL,
	`deleted_at` integer
);
--> statement-breakpoint
CREATE TABLE `expenses` (
	`id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`created_by` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`synced_at` integer,
	`store_id` text NOT NULL,
	`category_id` text NOT NULL,
	`date` text NOT NULL,
	`mode` text NOT NULL,
	`amount_paise` integer NOT NULL,
	`is_gst` integer NOT NULL,
	`tax_rate_bps` integer NOT NULL,
	`taxable_paise` integer NOT NULL,
	`cgst_paise` integer NOT NULL,
	`sgst_paise` integer NOT NULL,
	`igst_paise` integer NOT NULL,
	`has_input_credit` integer NOT NULL,
	`supplier_gstin` text,
	`bill_number` text,
	`note` text,
	`cancelled_at` integer
);
--> statement-breakpoint
CREATE INDEX `expenses_by_date` ON `expenses` (`business_id`,`date`,`id`);--> statement-breakpoint
CREATE TABLE `images` (
	`business_id` text NOT NULL,
	`hash` text NOT NULL,
	`is_uploaded` integer NOT NULL,
	`mime_type` text NOT NULL,
	`encoded_content` text NOT NULL,
	PRIMARY KEY(`business_id`, `hash`)
);
--> statement-breakpoint
CREATE TABLE `items` (
	`id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`created_by` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`synced_at` integer,
	`name` text NOT NULL,
	`sku` text,
	`barcode` text,
	`hsn_sac` text,
	`category` text,
	`unit` text NOT NULL,
	`is_service` integer NOT NULL,
	`sale_price_paise` integer NOT NULL,
	`price_includes_tax` integer NOT NULL,
	`mrp_paise` integer,
	`purchase_price_paise` integer,
	`tax_rate_bps` integer NOT NULL,
	`zero_rate_type` text NOT NULL,
	`low_stock_level_milli` integer,
	`image_hash` text,
	`deleted_at` integer
);
--> statement-breakpoint
CREATE INDEX `items_by_name` ON `items` (`business_id`,name COLLATE NOCASE,`id`);--> statement-breakpoint
CREATE INDEX `items_by_barcode` ON `items` (`business_id`,`barcode`);--> statement-breakpoint
CREATE INDEX `items_by_image` ON `items` (`business_id`,`image_hash`) WHERE image_hash IS NOT NULL;--> statement-breakpoint
CREATE TABLE `applied_allocations` (
	`allocation_id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`applied_paise` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `ledger_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`store_id` text NOT NULL,
	`party_id` text,
	`source_type` text NOT NULL,
	`ledger_type` text NOT NULL,
	`role` text NOT NULL,
	`date` text NOT NULL,
	`due_date` text,
	`amount_paise` integer NOT NULL,
	`balance_change_paise` integer NOT NULL,
	`remaining_paise` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `ledger_entries_by_party` ON `ledger_entries` (`party_id`,`date`,`id`) WHERE party_id IS NOT NULL;--> statement-breakpoint
CREATE INDEX `open_ledger_entries` ON `ledger_entries` (`business_id`,`party_id`,`role`,`date`,`id`,`store_id`,`source_type`,`due_date`,`remaining_paise`) WHERE remaining_paise > 0;--> statement-breakpoint
CREATE INDEX `unpaid_invoices_by_due_date` ON `ledger_entries` (`business_id`,`due_date`,`id`) WHERE remaining_paise > 0 AND source_type = 'invoice';--> statement-breakpoint
CREATE TABLE `party_balances` (
	`party_id` text NOT NULL,
	`store_id` text NOT NULL,
	`ledger_type` text NOT NULL,
	`business_id` text NOT NULL,
	`balance_paise` integer NOT NULL,
	PRIMARY KEY(`party_id`, `store_id`, `ledger_type`)
);
--> statement-breakpoint
CREATE TABLE `number_blocks` (
	`request_id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`store_id` text NOT NULL,
	`document_type` text NOT NULL,
	`fiscal_year` text NOT NULL,
	`next_number` integer NOT NULL,
	`last_number` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `number_requests` (
	`request_id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`store_id` text NOT NULL,
	`document_type` text NOT NULL,
	`fiscal_year` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `number_series` (
	`id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`created_by` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`synced_at` integer,
	`store_id` text NOT NULL,
	`document_type` text NOT NULL,
	`prefix` text NOT NULL,
	`start_number` integer NOT NULL,
	`start_fiscal_year` text
);
--> statement-breakpoint
CREATE TABLE `overflow_counters` (
	`business_id` text NOT NULL,
	`prefix` text NOT NULL,
	`fiscal_year` text NOT NULL,
	`last_number` integer NOT NULL,
	PRIMARY KEY(`business_id`, `prefix`, `fiscal_year`)
);
--> statement-breakpoint
CREATE TABLE `opening_balances` (
	`id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`created_by` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`synced_at` integer,
	`store_id` text NOT NULL,
	`party_id` text NOT NULL,
	`ledger_type` text NOT NULL,
	`date` text NOT NULL,
	`amount_paise` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `opening_balances_by_party` ON `opening_balances` (`party_id`);--> statement-breakpoint
CREATE TABLE `parties` (
	`id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`created_by` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`synced_at` integer,
	`type` text NOT NULL,
	`name` text NOT NULL,
	`phone` text,
	`email` text,
	`gstin` text,
	`state_code` text,
	`address` text,
	`group_id` text,
	`credit_days` integer NOT NULL,
	`deleted_at` integer
);
--> statement-breakpoint
CREATE INDEX `parties_by_name` ON `parties` (`business_id`,name COLLATE NOCASE,`id`);--> statement-breakpoint
CREATE TABLE `party_groups` (
	`id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`created_by` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`synced_at` integer,
	`name` text NOT NULL,
	`deleted_at` integer
);
--> statement-breakpoint
CREATE TABLE `reminders` (
	`id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`created_by` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`synced_at` integer,
	`store_id` text NOT NULL,
	`party_id` text NOT NULL,
	`document_id` text,
	`channel` text NOT NULL,
	`status` text NOT NULL,
	`sent_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `reminders_by_party` ON `reminders` (`party_id`,`sent_at`);--> statement-breakpoint
CREATE TABLE `allocations` (
	`id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`created_by` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`synced_at` integer,
	`store_id` text NOT NULL,
	`ledger_type` text NOT NULL,
	`credit_id` text NOT NULL,
	`debit_id` text NOT NULL,
	`amount_paise` integer NOT NULL,
	`cancelled_at` integer
);
--> statement-breakpoint
CREATE INDEX `allocations_by_credit` ON `allocations` (`credit_id`);--> statement-breakpoint
CREATE INDEX `allocations_by_debit` ON `allocations` (`debit_id`);--> statement-breakpoint
CREATE TABLE `payments` (
	`id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`created_by` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`synced_at` integer,
	`store_id` text NOT NULL,
	`party_id` text,
	`ledger_type` text NOT NULL,
	`direction` text NOT NULL,
	`amount_paise` integer NOT NULL,
	`mode` text NOT NULL,
	`date` text NOT NULL,
	`reference` text,
	`walk_in_document_id` text,
	`walk_in_revision_id` text,
	`cancelled_at` integer
);
--> statement-breakpoint
CREATE INDEX `payments_by_date` ON `payments` (`business_id`,`date`,`id`);--> statement-breakpoint
CREATE INDEX `payments_by_walk_in_document` ON `payments` (`walk_in_document_id`) WHERE walk_in_document_id IS NOT NULL;--> statement-breakpoint
CREATE TABLE `preferences` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text
);
--> statement-breakpoint
CREATE TABLE `low_stock_items` (
	`store_id` text NOT NULL,
	`item_id` text NOT NULL,
	`business_id` text NOT NULL,
	`low_stock_level_milli` integer NOT NULL,
	PRIMARY KEY(`business_id`, `store_id`, `item_id`)
);
--> statement-breakpoint
CREATE INDEX `low_stock_items_by_item` ON `low_stock_items` (`item_id`);--> statement-breakpoint
CREATE TABLE `stock_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`created_by` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`synced_at` integer,
	`store_id` text NOT NULL,
	`destination_store_id` text,
	`type` text NOT NULL,
	`date` text NOT NULL,
	`note` text,
	`cancelled_at` integer
);
--> statement-breakpoint
CREATE INDEX `stock_entries_by_date` ON `stock_entries` (`business_id`,`date`,`created_at`,`id`);--> statement-breakpoint
CREATE TABLE `stock_entry_lines` (
	`stock_entry_id` text NOT NULL,
	`position` integer NOT NULL,
	`id` text NOT NULL,
	`item_id` text NOT NULL,
	`quantity_milli` integer NOT NULL,
	`unit_cost_paise` integer,
	PRIMARY KEY(`stock_entry_id`, `position`)
);
--> statement-breakpoint
CREATE TABLE `stock_levels` (
	`item_id` text NOT NULL,
	`store_id` text NOT NULL,
	`business_id` text NOT NULL,
	`quantity_milli` integer NOT NULL,
	`value_paise` integer NOT NULL,
	PRIMARY KEY(`item_id`, `store_id`)
);
--> statement-breakpoint
CREATE TABLE `stock_movements` (
	`id` integer PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`item_id` text NOT NULL,
	`store_id` text NOT NULL,
	`date` text NOT NULL,
	`day_index` integer NOT NULL,
	`source_record_type` text NOT NULL,
	`source_type` text NOT NULL,
	`source_id` text NOT NULL,
	`line_id` text NOT NULL,
	`status` text NOT NULL,
	`quantity_milli` integer NOT NULL,
	`stated_value_paise` integer,
	`value_paise` integer NOT NULL,
	`cost_status` text NOT NULL,
	`revaluation_paise` integer NOT NULL,
	`balance_quantity_milli` integer NOT NULL,
	`balance_value_paise` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `stock_movements_by_item` ON `stock_movements` (`item_id`,`store_id`,`date`,`day_index`);--> statement-breakpoint
CREATE INDEX `stock_movements_by_source` ON `stock_movements` (`source_id`,`line_id`);--> statement-breakpoint
CREATE INDEX `stock_movements_by_date` ON `stock_movements` (`business_id`,`date`);--> statement-breakpoint
CREATE TABLE `outbox_changes` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`business_id` text NOT NULL,
	`timestamp` integer NOT NULL,
	`summary` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `outbox_changes_id_unique` ON `outbox_changes` (`id`);--> statement-breakpoint
CREATE INDEX `outbox_changes_by_timestamp` ON `outbox_changes` (`timestamp`);--> statement-breakpoint
CREATE TABLE `outbox_patches` (
	`change_id` text NOT NULL,
	`position` integer NOT NULL,
	`record_id` text NOT NULL,
	`patch` text NOT NULL,
	PRIMARY KEY(`change_id`, `position`)
);
--> statement-breakpoint
CREATE INDEX `outbox_patches_by_record` ON `outbox_patches` (`record_id`);--> statement-breakpoint
CREATE TABLE `rejected_changes` (
	`id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`sequence` integer NOT NULL,
	`timestamp` integer NOT NULL,
	`patches` text NOT NULL,
	`summary` text NOT NULL,
	`reason` text NOT NULL,
	`document` text
);
--> statement-breakpoint
CREATE TABLE `server_copies` (
	`id` text NOT NULL,
	`record_type` text NOT NULL,
	`business_id` text NOT NULL,
	`record` text NOT NULL,
	PRIMARY KEY(`id`, `record_type`)
);
--> statement-breakpoint
CREATE TABLE `sync_cursors` (
	`business_id` text PRIMARY KEY NOT NULL,
	`cursor` text NOT NULL,
	`is_initial_pull_complete` integer NOT NULL
);
