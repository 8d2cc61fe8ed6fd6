CREATE TABLE `auth_codes` (
	`phone` text PRIMARY KEY NOT NULL,
	`code_hash` text,
	`sent_at` text NOT NULL,
	`attempt_count` integer NOT NULL,
	`send_count` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `auth_users` (
	`id` text PRIMARY KEY NOT NULL,
	`phone` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `auth_users_phone_unique` ON `auth_users` (`phone`);--> statement-breakpoint
CREATE TABLE `businesses` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`default_lang` text NOT NULL,
	`currency` text DEFAULT 'INR' NOT NULL,
	`receipt_prefix` text NOT NULL,
	`receipt_seq` integer DEFAULT 0 NOT NULL,
	`subscription_status` text NOT NULL,
	`subscription_end_date` text,
	`renewal_requested_at` text,
	`closed_weekdays` text DEFAULT '[]' NOT NULL,
	`holiday_dates` text DEFAULT '[]' NOT NULL,
	`has_bilingual_receipts` integer DEFAULT true NOT NULL,
	`deletion_requested_at` text,
	`created_at` text NOT NULL,
	`change_sequence` integer DEFAULT 0 NOT NULL,
	`settings_sequence` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `server_state` (
	`epoch` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `staff` (
	`business_id` text NOT NULL,
	`id` text NOT NULL,
	`change_sequence` integer NOT NULL,
	`updated_at` text NOT NULL,
	`auth_user_id` text,
	`phone` text,
	`name` text NOT NULL,
	`role` text NOT NULL,
	`active` integer NOT NULL,
	`lang` text NOT NULL,
	`deactivated_at` text,
	`last_synced_at` text,
	PRIMARY KEY(`business_id`, `id`)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `staff_auth_user` ON `staff` (`auth_user_id`,`business_id`);--> statement-breakpoint
CREATE TABLE `tokens` (
	`token_hash` text PRIMARY KEY NOT NULL,
	`auth_user_id` text NOT NULL,
	`business_id` text,
	`staff_id` text,
	`agent_code` text,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `tokens_staff` ON `tokens` (`business_id`,`staff_id`);--> statement-breakpoint
CREATE TABLE `cash_movements` (
	`business_id` text NOT NULL,
	`id` text NOT NULL,
	`change_sequence` integer NOT NULL,
	`updated_at` text NOT NULL,
	`day_session_id` text NOT NULL,
	`amount` integer NOT NULL,
	`recorded_at` text NOT NULL,
	`received_at` text NOT NULL,
	`received_sequence` integer NOT NULL,
	`voided_at` text,
	`void_reason` text,
	`voided_by` text,
	`kind` text NOT NULL,
	`reason` text NOT NULL,
	`note` text,
	PRIMARY KEY(`business_id`, `id`)
);
--> statement-breakpoint
CREATE INDEX `cash_movements_session` ON `cash_movements` (`business_id`,`day_session_id`);--> statement-breakpoint
CREATE TABLE `day_sessions` (
	`business_id` text NOT NULL,
	`id` text NOT NULL,
	`change_sequence` integer NOT NULL,
	`updated_at` text NOT NULL,
	`agent_id` text NOT NULL,
	`date` text NOT NULL,
	`opening_cash` integer NOT NULL,
	`opened_at` text NOT NULL,
	`status` text NOT NULL,
	PRIMARY KEY(`business_id`, `id`)
);
--> statement-breakpoint
CREATE INDEX `day_sessions_agent` ON `day_sessions` (`business_id`,`agent_id`,`date`);--> statement-breakpoint
CREATE INDEX `day_sessions_status` ON `day_sessions` (`business_id`,`status`,`date`);--> statement-breakpoint
CREATE INDEX `day_sessions_date` ON `day_sessions` (`business_id`,`date`);--> statement-breakpoint
CREATE TABLE `entries` (
	`business_id` text NOT NULL,
	`id` text NOT NULL,
	`change_sequence` integer NOT NULL,
	`updated_at` text NOT NULL,
	`day_session_id` text NOT NULL,
	`amount` integer NOT NULL,
	`recorded_at` text NOT NULL,
	`received_at` text NOT NULL,
	`received_sequence` integer NOT NULL,
	`voided_at` text,
	`void_reason` text,
	`voided_by` text,
	`loan_account_id` text NOT NULL,
	`customer_id` text NOT NULL,
	`line_id` text NOT NULL,
	`agent_id` text NOT NULL,
	`date` text NOT NULL,
	`kind` text NOT NULL,
	`due_amount` integer NOT NULL,
	`outstanding_before` integer NOT NULL,
	`method` text,
	`upi_ref` text,
	`skip_reason` text,
	`skip_note` text,
	`proof_key` text,
	`lat` real,
	`lng` real,
	`accuracy_meters` real,
	`is_mock_location` integer NOT NULL,
	`receipt_no` text,
	`agent_code` text,
	`receipt_sequence` integer,
	`flags` text NOT NULL,
	`flags_checked_at` text,
	`flags_checked_by` text,
	`upi_match_status` text,
	PRIMARY KEY(`business_id`, `id`)
);
--> statement-breakpoint
CREATE INDEX `entries_session` ON `entries` (`business_id`,`day_session_id`);--> statement-breakpoint
CREATE INDEX `entries_loan` ON `entries` (`business_id`,`loan_account_id`,`date`,`recorded_at`,`voided_at`,`amount`);--> statement-breakpoint
CREATE INDEX `entries_receipt` ON `entries` (`business_id`,`agent_code`,`receipt_sequence`);--> statement-breakpoint
CREATE INDEX `entries_upi_reference` ON `entries` (`business_id`,`upi_ref`) WHERE upi_ref is not null;--> statement-breakpoint
CREATE INDEX `entries_proof` ON `entries` (`business_id`,`proof_key`) WHERE proof_key is not null;--> statement-breakpoint
CREATE INDEX `entries_flagged` ON `entries` (`business_id`,`flags_checked_at`,`date`) WHERE flags not in ('[]', '["no_location"]');--> statement-breakpoint
CREATE TABLE `expenses` (
	`business_id` text NOT NULL,
	`id` text NOT NULL,
	`change_sequence` integer NOT NULL,
	`updated_at` text NOT NULL,
	`day_session_id` text NOT NULL,
	`amount` integer NOT NULL,
	`recorded_at` text NOT NULL,
	`received_at` text NOT NULL,
	`received_sequence` integer NOT NULL,
	`voided_at` text,
	`void_reason` text,
	`voided_by` text,
	`category` text NOT NULL,
	`note` text,
	`proof_key` text,
	PRIMARY KEY(`business_id`, `id`)
);
--> statement-breakpoint
CREATE INDEX `expenses_session` ON `expenses` (`business_id`,`day_session_id`);--> statement-breakpoint
CREATE TABLE `submissions` (
	`business_id` text NOT NULL,
	`id` text NOT NULL,
	`change_sequence` integer NOT NULL,
	`updated_at` text NOT NULL,
	`day_session_id` text NOT NULL,
	`submitted_by` text NOT NULL,
	`received_at` text NOT NULL,
	`received_sequence` integer NOT NULL,
	`counted_cash` integer NOT NULL,
	`variance_note` text,
	`opening_cash` integer,
	`expected_cash` integer,
	`unvisited_count` integer,
	`denominations` text,
	`failed_items` text NOT NULL,
	`decision` text,
	`reject_reason` text,
	`reviewed_by` text,
	`reviewed_at` text,
	`approved_totals` text,
	PRIMARY KEY(`business_id`, `id`)
);
--> statement-breakpoint
CREATE INDEX `submissions_session` ON `submissions` (`business_id`,`day_session_id`);--> statement-breakpoint
CREATE TABLE `adjustments` (
	`business_id` text NOT NULL,
	`id` text NOT NULL,
	`change_sequence` integer NOT NULL,
	`updated_at` text NOT NULL,
	`loan_account_id` text NOT NULL,
	`kind` text NOT NULL,
	`amount` integer NOT NULL,
	`reason` text NOT NULL,
	`date` text NOT NULL,
	`created_by` text NOT NULL,
	PRIMARY KEY(`business_id`, `id`)
);
--> statement-breakpoint
CREATE INDEX `adjustments_loan` ON `adjustments` (`business_id`,`loan_account_id`);--> statement-breakpoint
CREATE TABLE `assignments` (
	`business_id` text NOT NULL,
	`id` text NOT NULL,
	`change_sequence` integer NOT NULL,
	`updated_at` text NOT NULL,
	`date` text NOT NULL,
	`line_id` text NOT NULL,
	`agent_id` text,
	`assigned_by` text NOT NULL,
	PRIMARY KEY(`business_id`, `id`)
);
--> statement-breakpoint
CREATE INDEX `assignments_date` ON `assignments` (`business_id`,`date`);--> statement-breakpoint
CREATE TABLE `customers` (
	`business_id` text NOT NULL,
	`id` text NOT NULL,
	`change_sequence` integer NOT NULL,
	`updated_at` text NOT NULL,
	`line_id` text NOT NULL,
	`name` text NOT NULL,
	`phone` text,
	`address` text,
	`lat` real,
	`lng` real,
	`route_order` integer NOT NULL,
	`photo_key` text,
	`deleted_at` text,
	PRIMARY KEY(`business_id`, `id`)
);
--> statement-breakpoint
CREATE INDEX `customers_line` ON `customers` (`business_id`,`line_id`,`deleted_at`,`id`);--> statement-breakpoint
CREATE INDEX `customers_change` ON `customers` (`business_id`,`change_sequence`);--> statement-breakpoint
CREATE TABLE `line_holders` (
	`business_id` text NOT NULL,
	`date` text NOT NULL,
	`line_id` text NOT NULL,
	`agent_id` text NOT NULL,
	PRIMARY KEY(`business_id`, `date`, `line_id`, `agent_id`)
);
--> statement-breakpoint
CREATE TABLE `lines` (
	`business_id` text NOT NULL,
	`id` text NOT NULL,
	`change_sequence` integer NOT NULL,
	`updated_at` text NOT NULL,
	`name` text NOT NULL,
	`area` text NOT NULL,
	`sort_order` integer NOT NULL,
	`default_agent_id` text,
	`collection_weekdays` text NOT NULL,
	`deleted_at` text,
	PRIMARY KEY(`business_id`, `id`)
);
--> statement-breakpoint
CREATE TABLE `loan_accounts` (
	`business_id` text NOT NULL,
	`id` text NOT NULL,
	`change_sequence` integer NOT NULL,
	`updated_at` text NOT NULL,
	`customer_id` text NOT NULL,
	`account_number` text,
	`principal` integer NOT NULL,
	`schedule_type` text NOT NULL,
	`interval_days` integer,
	`instalment_amount` integer NOT NULL,
	`start_date` text NOT NULL,
	`total_payable` integer NOT NULL,
	`opening_paid_amount` integer NOT NULL,
	`closed_weekdays` text NOT NULL,
	`paid_amount` integer NOT NULL,
	`created_date` text NOT NULL,
	`deleted_at` text,
	PRIMARY KEY(`business_id`, `id`)
);
--> statement-breakpoint
CREATE INDEX `loan_accounts_customer` ON `loan_accounts` (`business_id`,`customer_id`);--> statement-breakpoint
CREATE INDEX `loan_accounts_change` ON `loan_accounts` (`business_id`,`change_sequence`);--> statement-breakpoint
CREATE TABLE `audit_log` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`business_id` text NOT NULL,
	`staff_id` text NOT NULL,
	`entity_type` text NOT NULL,
	`entity_id` text NOT NULL,
	`action` text NOT NULL,
	`before` text,
	`after` text,
	`error_code` text,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `audit_log_business` ON `audit_log` (`business_id`);--> statement-breakpoint
CREATE INDEX `audit_log_entity` ON `audit_log` (`business_id`,`entity_id`);--> statement-breakpoint
CREATE TABLE `idempotency_keys` (
	`business_id` text NOT NULL,
	`staff_id` text NOT NULL,
	`request_key` text NOT NULL,
	`response` text NOT NULL,
	`created_at` text NOT NULL,
	PRIMARY KEY(`business_id`, `staff_id`, `request_key`)
);
--> statement-breakpoint
CREATE TABLE `media` (
	`business_id` text NOT NULL,
	`id` text NOT NULL,
	`change_sequence` integer NOT NULL,
	`updated_at` text NOT NULL,
	`sha256` text NOT NULL,
	`uploaded_by` text NOT NULL,
	PRIMARY KEY(`business_id`, `id`)
);
--> statement-breakpoint
CREATE INDEX `media_content` ON `media` (`business_id`,`sha256`);