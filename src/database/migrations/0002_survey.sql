CREATE TABLE `survey_gatas` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`job_id` text NOT NULL,
	`position` integer NOT NULL,
	`no` text NOT NULL,
	`code` text,
	`rows` text NOT NULL,
	`state` text NOT NULL,
	`failure` text,
	`is_lock_pending` integer NOT NULL,
	FOREIGN KEY (`job_id`) REFERENCES `survey_jobs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `survey_gatas_by_state` ON `survey_gatas` (`job_id`,`deleted_at`,`state`,`position`);--> statement-breakpoint
CREATE TABLE `survey_jobs` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`pass_kind` text NOT NULL,
	`title` text NOT NULL,
	`columns` text NOT NULL,
	`common_values` text NOT NULL,
	`land_kind_column` text NOT NULL,
	`is_fill_only` integer NOT NULL,
	`stops_on_photos` integer NOT NULL,
	`confirmed_macro_versions` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `survey_macros` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`pass_kind` text NOT NULL,
	`land_kind` text NOT NULL,
	`macro` text NOT NULL
);
