CREATE TABLE `date_totals` (
	`date` text PRIMARY KEY NOT NULL,
	`fragment_count` integer NOT NULL,
	`total_size_bytes` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `do_not_disturb` (
	`id` integer PRIMARY KEY NOT NULL,
	`restore_filter` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `election_info` (
	`id` integer PRIMARY KEY NOT NULL,
	`state` text NOT NULL,
	`district` text NOT NULL,
	`ac_number` text NOT NULL,
	`ps_number` text NOT NULL,
	`ps_suffix` text NOT NULL,
	`overlay_enabled` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `fragments` (
	`id` text PRIMARY KEY NOT NULL,
	`session_id` text,
	`path` text NOT NULL,
	`hour_folder` text NOT NULL,
	`started_at` text NOT NULL,
	`start_elapsed_ms` integer,
	`duration_sec` integer NOT NULL,
	`size_bytes` integer NOT NULL,
	`status` text NOT NULL,
	`storage_target` text NOT NULL,
	`sha256` text,
	`continued_at_ms` integer
);
--> statement-breakpoint
CREATE UNIQUE INDEX `fragments_path_unique` ON `fragments` (`path`);--> statement-breakpoint
CREATE INDEX `fragments_session_id` ON `fragments` (`session_id`);--> statement-breakpoint
CREATE INDEX `fragments_hour_folder` ON `fragments` (`hour_folder`);--> statement-breakpoint
CREATE INDEX `fragments_unhashed` ON `fragments` (`status`) WHERE "fragments"."sha256" is null;--> statement-breakpoint
CREATE TABLE `hand_overs` (
	`id` integer PRIMARY KEY NOT NULL,
	`day_id` text NOT NULL,
	`version` integer NOT NULL,
	`prepared_at` text NOT NULL,
	`fingerprint` text NOT NULL,
	`directory` text NOT NULL,
	`copy_sources` text NOT NULL,
	`faulty_file_count` integer NOT NULL,
	`journal_entry_count` integer NOT NULL,
	`journal_csv` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `journal_entries` (
	`id` integer PRIMARY KEY NOT NULL,
	`session_id` text NOT NULL,
	`kind` text NOT NULL,
	`occurred_at` text NOT NULL,
	`elapsed_ms` integer,
	`cause` text,
	`detail` text
);
--> statement-breakpoint
CREATE INDEX `journal_entries_session_id` ON `journal_entries` (`session_id`);--> statement-breakpoint
CREATE TABLE `sessions` (
	`sequence_number` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`started_at` text NOT NULL,
	`ended_at` text,
	`state` text NOT NULL,
	`reconnect_count` integer NOT NULL,
	`live_seconds` integer NOT NULL,
	`election_snapshot` text NOT NULL,
	`streaming_enabled` integer NOT NULL,
	`heartbeat_at` text NOT NULL,
	`elapsed_ms` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sessions_id_unique` ON `sessions` (`id`);--> statement-breakpoint
CREATE INDEX `sessions_started_at` ON `sessions` (`started_at`);--> statement-breakpoint
CREATE INDEX `sessions_ended_at` ON `sessions` (`ended_at`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`storage_target` text NOT NULL,
	`streaming_enabled` integer NOT NULL,
	`anti_flicker` text NOT NULL,
	`camera` text NOT NULL,
	`torch_on` integer NOT NULL,
	`low_storage_warn_gb` real NOT NULL,
	`critical_storage_gb` real NOT NULL
);
--> statement-breakpoint
CREATE TABLE `stream_profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`server_url` text NOT NULL,
	`username` text,
	`target_bitrate_kbps` integer NOT NULL,
	`resolution` text NOT NULL,
	`login_form` text,
	`updated_at` text NOT NULL
);
