CREATE TABLE `applications` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`number` text NOT NULL,
	`portal` text NOT NULL,
	`applicant` text NOT NULL,
	`subject` text DEFAULT '' NOT NULL,
	`status` text NOT NULL,
	`last_checked` integer,
	`due_at` integer,
	`work_file_id` text,
	FOREIGN KEY (`work_file_id`) REFERENCES `work_files`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `applications_by_due_date` ON `applications` (`deleted_at`,`status`,`due_at`);--> statement-breakpoint
CREATE TABLE `completed_exports` (
	`archive_id` text PRIMARY KEY NOT NULL,
	`completed_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `import_journal` (
	`path` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `row_versions` (
	`table_name` text NOT NULL,
	`row_id` text NOT NULL,
	`version` integer NOT NULL,
	PRIMARY KEY(`table_name`, `row_id`, `version`)
);
--> statement-breakpoint
CREATE TABLE `bigha_values` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`area_m_2` real NOT NULL
);
--> statement-breakpoint
CREATE TABLE `family_trees` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`item_id` text NOT NULL,
	`area_text` text NOT NULL,
	`area_unit` text NOT NULL,
	`bigha_m_2` real NOT NULL,
	`members` text NOT NULL,
	FOREIGN KEY (`item_id`) REFERENCES `items`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `family_trees_by_item` ON `family_trees` (`item_id`);--> statement-breakpoint
CREATE TABLE `diary_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`content` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `reports` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`title` text NOT NULL,
	`work_file_id` text,
	`visit_id` text,
	`item_id` text,
	`generated_title` text,
	`is_unfinished` integer DEFAULT true NOT NULL,
	`content` text NOT NULL,
	FOREIGN KEY (`work_file_id`) REFERENCES `work_files`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`visit_id`) REFERENCES `items`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`item_id`) REFERENCES `items`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `reports_by_item` ON `reports` (`item_id`);--> statement-breakpoint
CREATE INDEX `reports_by_visit` ON `reports` (`visit_id`);--> statement-breakpoint
CREATE TABLE `signatures` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`drawing` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `visit_attachments` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`visit_id` text NOT NULL,
	`item_id` text NOT NULL,
	FOREIGN KEY (`visit_id`) REFERENCES `items`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`item_id`) REFERENCES `items`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `visit_attachments_by_visit` ON `visit_attachments` (`visit_id`);--> statement-breakpoint
CREATE INDEX `visit_attachments_by_item` ON `visit_attachments` (`item_id`);--> statement-breakpoint
CREATE TABLE `visits` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`day` text NOT NULL,
	`form_values` text NOT NULL,
	FOREIGN KEY (`id`) REFERENCES `items`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `visits_by_day` ON `visits` (`day`);--> statement-breakpoint
CREATE TABLE `waveforms` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`levels` text NOT NULL,
	FOREIGN KEY (`id`) REFERENCES `items`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `items` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`work_file_id` text,
	`kind` text NOT NULL,
	`title` text NOT NULL,
	`path` text,
	`sha256` text,
	`size_bytes` integer DEFAULT 0 NOT NULL,
	`thumbnail_path` text,
	`page_count` integer,
	`duration_ms` integer,
	`caption` text,
	`body` text,
	`ocr_text` text,
	FOREIGN KEY (`work_file_id`) REFERENCES `work_files`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `items_by_work_file` ON `items` (`work_file_id`,`deleted_at`,`created_at`,`kind`);--> statement-breakpoint
CREATE INDEX `items_by_kind` ON `items` (`deleted_at`,`kind`,`created_at`);--> statement-breakpoint
CREATE INDEX `items_by_path` ON `items` (`path`);--> statement-breakpoint
CREATE TABLE `map_overlays` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`name` text NOT NULL,
	`content` text NOT NULL,
	`size_bytes` integer NOT NULL,
	`opacity` real NOT NULL,
	`offset_east_m` real DEFAULT 0 NOT NULL,
	`offset_north_m` real DEFAULT 0 NOT NULL,
	`village_sheet` text
);
--> statement-breakpoint
CREATE TABLE `tile_packs` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`name` text NOT NULL,
	`attribution` text NOT NULL,
	`path` text NOT NULL,
	`format` text NOT NULL,
	`size_bytes` integer NOT NULL,
	`bounds` text NOT NULL,
	`min_zoom` integer NOT NULL,
	`max_zoom` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `mark_pictures` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`kind` text NOT NULL,
	`path` text NOT NULL,
	`sha256` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `measurements` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`item_id` text NOT NULL,
	`mode` text NOT NULL,
	`shape` text NOT NULL,
	`points` text NOT NULL,
	`area_m_2` real NOT NULL,
	`perimeter_m` real NOT NULL,
	`target_corners` integer,
	`gata_number` text NOT NULL,
	`holder_name` text NOT NULL,
	`recorded_area_m_2` real,
	`bigha_m_2` real NOT NULL,
	`length_unit` text NOT NULL,
	`partition` text,
	`partition_shares` text,
	FOREIGN KEY (`item_id`) REFERENCES `items`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `measurements_by_item` ON `measurements` (`item_id`);--> statement-breakpoint
CREATE TABLE `photo_meta` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`item_id` text NOT NULL,
	`origin` text NOT NULL,
	`lat` real,
	`lng` real,
	`accuracy_m` real,
	`is_mocked` integer DEFAULT false NOT NULL,
	`taken_at` integer,
	`stamp_text` text DEFAULT '' NOT NULL,
	FOREIGN KEY (`item_id`) REFERENCES `items`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `photo_meta_by_item` ON `photo_meta` (`item_id`);--> statement-breakpoint
CREATE TABLE `portal_pdfs` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`item_id` text NOT NULL,
	`source_portal` text NOT NULL,
	`source_url` text NOT NULL,
	`query` text NOT NULL,
	`lookup_kind` text,
	`village_code` text,
	`fetched_at` integer NOT NULL,
	`is_original` integer NOT NULL,
	FOREIGN KEY (`item_id`) REFERENCES `items`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `portal_pdfs_by_item` ON `portal_pdfs` (`item_id`);--> statement-breakpoint
CREATE TABLE `recognition_jobs` (
	`item_id` text PRIMARY KEY NOT NULL,
	`target_bytes` integer,
	FOREIGN KEY (`item_id`) REFERENCES `items`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `recognition_pages` (
	`item_id` text NOT NULL,
	`page_index` integer NOT NULL,
	`image_path` text NOT NULL,
	`text` text,
	`layout` text,
	PRIMARY KEY(`item_id`, `page_index`),
	FOREIGN KEY (`item_id`) REFERENCES `recognition_jobs`(`item_id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `reminders` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`title` text NOT NULL,
	`kind` text NOT NULL,
	`due_at` integer NOT NULL,
	`done_at` integer,
	`case_ref` text,
	`court` text,
	`outcome` text,
	`series_id` text NOT NULL,
	`work_file_id` text,
	FOREIGN KEY (`work_file_id`) REFERENCES `work_files`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `reminders_by_state` ON `reminders` (`deleted_at`,`done_at`,`due_at`);--> statement-breakpoint
CREATE INDEX `reminders_by_series` ON `reminders` (`series_id`,`deleted_at`,`due_at`);--> statement-breakpoint
CREATE TABLE `drafts` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`name` text NOT NULL,
	`post` text NOT NULL,
	`halka` text NOT NULL,
	`tehsil` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `villages` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`name` text NOT NULL,
	`district_code` text,
	`tehsil_code` text,
	`tehsil_name` text,
	`village_code` text
);
--> statement-breakpoint
CREATE TABLE `work_files` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`title` text NOT NULL,
	`village` text,
	`archived` integer DEFAULT false NOT NULL,
	`parties` text DEFAULT '[]' NOT NULL,
	`gatas` text DEFAULT '[]' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `work_files_by_update` ON `work_files` (`deleted_at`,`archived`,`updated_at`);