CREATE TABLE `imports` (
	`business_id` text NOT NULL,
	`id` text NOT NULL,
	`created_at` text NOT NULL,
	`file_name` text NOT NULL,
	`result` text,
	`mapping` text NOT NULL,
	`loans` text NOT NULL,
	`sheets` text NOT NULL,
	PRIMARY KEY(`business_id`, `id`)
);
--> statement-breakpoint
CREATE INDEX `imports_draft` ON `imports` (`created_at`) WHERE result is null;--> statement-breakpoint
CREATE TABLE `reconciliation_items` (
	`business_id` text NOT NULL,
	`reconciliation_id` text NOT NULL,
	`status` text NOT NULL,
	`position` integer NOT NULL,
	`entry_id` text,
	`date` text NOT NULL,
	`amount` integer NOT NULL,
	`reference` text,
	`credit_amount` integer,
	`recorded_amount` integer,
	`entry_count` integer,
	`narration` text,
	PRIMARY KEY(`business_id`, `reconciliation_id`, `status`, `position`)
);
--> statement-breakpoint
CREATE TABLE `reconciliations` (
	`business_id` text NOT NULL,
	`id` text NOT NULL,
	`created_at` text NOT NULL,
	`file_name` text NOT NULL,
	`from_date` text NOT NULL,
	`to_date` text NOT NULL,
	`totals` text NOT NULL,
	`found_earlier_count` integer NOT NULL,
	PRIMARY KEY(`business_id`, `id`)
);
--> statement-breakpoint
CREATE INDEX `reconciliations_business` ON `reconciliations` (`business_id`);