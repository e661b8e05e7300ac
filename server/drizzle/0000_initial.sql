CREATE TABLE "account_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"purpose" text NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "attempt_counts" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"device_name" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"password_hash" text NOT NULL,
	"email_critical_alerts" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "alerts_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"revision" integer DEFAULT 1 NOT NULL,
	"machine_id" uuid NOT NULL,
	"project_id" uuid,
	"project_name" text,
	"type" text NOT NULL,
	"subject" text NOT NULL,
	"severity" text NOT NULL,
	"status" text NOT NULL,
	"message" text NOT NULL,
	"evidence" jsonb NOT NULL,
	"suggested_fix" jsonb,
	"suggested_command_id" uuid,
	"count" integer DEFAULT 1 NOT NULL,
	"acknowledged_by_name" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"raised_at" timestamp (3) with time zone NOT NULL,
	"recovers_at" timestamp (3) with time zone,
	"resolved_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "chat_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "chat_messages_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"thread_id" uuid NOT NULL,
	"role" text NOT NULL,
	"text" text NOT NULL,
	"proposed_command_id" uuid,
	"evidence" text,
	"failed" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "chat_threads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "chat_threads_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"machine_id" uuid NOT NULL,
	"title" text NOT NULL,
	"last_message" text,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"answer_due_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "commands" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "commands_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"revision" integer DEFAULT 1 NOT NULL,
	"owner_account_id" uuid NOT NULL,
	"machine_id" uuid NOT NULL,
	"machine_name" text NOT NULL,
	"project_id" uuid,
	"project_name" text,
	"executor_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"args" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"command_line" text NOT NULL,
	"risk" text NOT NULL,
	"notes" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"source" text NOT NULL,
	"alert_id" uuid,
	"requested_by" uuid NOT NULL,
	"requested_by_name" text NOT NULL,
	"confirmed_by" uuid,
	"confirmed_from" text,
	"status" text DEFAULT 'proposed' NOT NULL,
	"boot_id" text,
	"progress_message" text,
	"result_message" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"confirmed_at" timestamp (3) with time zone,
	"sent_at" timestamp (3) with time zone,
	"running_at" timestamp (3) with time zone,
	"ended_at" timestamp (3) with time zone,
	"deadline_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "disk_samples" (
	"machine_id" uuid NOT NULL,
	"ts" timestamp (3) with time zone NOT NULL,
	"disk_used_pct" double precision NOT NULL,
	CONSTRAINT "disk_samples_machine_id_ts_pk" PRIMARY KEY("machine_id","ts")
);
--> statement-breakpoint
CREATE TABLE "machines" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"owner_account_id" uuid NOT NULL,
	"name" text NOT NULL,
	"hardware_id" text NOT NULL,
	"token_hash" text NOT NULL,
	"paired_at" timestamp (3) with time zone NOT NULL,
	"state" text DEFAULT 'unreachable' NOT NULL,
	"last_seen_at" timestamp (3) with time zone NOT NULL,
	"link_id" text,
	"link_server" text,
	"boot_id" text,
	"os_version" text DEFAULT '' NOT NULL,
	"model" text,
	"agent_version" text,
	"restart" jsonb,
	"network" jsonb,
	"certificates" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"fixes" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"problems" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"facts_digest" text,
	"uptime_sec" integer DEFAULT 0 NOT NULL,
	"disk_used_pct" double precision DEFAULT 0 NOT NULL,
	"disk_free_bytes" double precision,
	"disk_total_bytes" double precision,
	"disk_sampled_at" timestamp (3) with time zone,
	"cpu_pct" double precision,
	"memory_pct" double precision,
	"battery" jsonb,
	"projects_running" integer DEFAULT 0 NOT NULL,
	"projects_crashed" integer DEFAULT 0 NOT NULL,
	"projects_total" integer DEFAULT 0 NOT NULL,
	"projects_digest" text,
	"in_flight" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"last_restart_sec" integer,
	"wake_relay_machine_id" uuid,
	"pinned_relay_id" uuid,
	"wake_mac" text,
	CONSTRAINT "machines_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "pairing_codes" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"owner_account_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "log_batches" (
	"machine_id" uuid NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "log_batches_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"source_id" uuid NOT NULL,
	"batch_id" text,
	"line_count" integer NOT NULL,
	"lines_so_far" bigint NOT NULL,
	"lines" json NOT NULL,
	CONSTRAINT "log_batches_machine_id_seq_pk" PRIMARY KEY("machine_id","seq")
);
--> statement-breakpoint
CREATE TABLE "deliveries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"channel" text NOT NULL,
	"alert_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"session_id" uuid,
	"attempts" integer DEFAULT 0 NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "device_tokens" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"token" text NOT NULL,
	"platform" text NOT NULL,
	"alert_prefs" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "projects" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"machine_id" uuid NOT NULL,
	"name" text NOT NULL,
	"state" text NOT NULL,
	"command_line" text NOT NULL,
	"cwd" text,
	"pid" integer,
	"ports" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"port_holders" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"started_at" timestamp (3) with time zone,
	"exited_at" timestamp (3) with time zone,
	"last_exit_code" integer,
	CONSTRAINT "projects_name_unique" UNIQUE("machine_id","name")
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"team_id" uuid NOT NULL,
	"email" text,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "invitations_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	CONSTRAINT "invitations_code_hash_unique" UNIQUE("code_hash")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"team_id" uuid NOT NULL,
	"operate_machine_ids" uuid[] DEFAULT '{}' NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "memberships_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1)
);
--> statement-breakpoint
CREATE TABLE "teams" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"owner_id" uuid NOT NULL,
	CONSTRAINT "teams_owner_id_unique" UNIQUE("owner_id")
);
--> statement-breakpoint
ALTER TABLE "account_codes" ADD CONSTRAINT "account_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_machine_id_machines_id_fk" FOREIGN KEY ("machine_id") REFERENCES "public"."machines"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_thread_id_chat_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."chat_threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_threads" ADD CONSTRAINT "chat_threads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_threads" ADD CONSTRAINT "chat_threads_machine_id_machines_id_fk" FOREIGN KEY ("machine_id") REFERENCES "public"."machines"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "commands" ADD CONSTRAINT "commands_owner_account_id_users_id_fk" FOREIGN KEY ("owner_account_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "disk_samples" ADD CONSTRAINT "disk_samples_machine_id_machines_id_fk" FOREIGN KEY ("machine_id") REFERENCES "public"."machines"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "machines" ADD CONSTRAINT "machines_owner_account_id_users_id_fk" FOREIGN KEY ("owner_account_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pairing_codes" ADD CONSTRAINT "pairing_codes_owner_account_id_users_id_fk" FOREIGN KEY ("owner_account_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "log_batches" ADD CONSTRAINT "log_batches_machine_id_machines_id_fk" FOREIGN KEY ("machine_id") REFERENCES "public"."machines"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deliveries" ADD CONSTRAINT "deliveries_alert_id_alerts_id_fk" FOREIGN KEY ("alert_id") REFERENCES "public"."alerts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "projects" ADD CONSTRAINT "projects_machine_id_machines_id_fk" FOREIGN KEY ("machine_id") REFERENCES "public"."machines"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "teams" ADD CONSTRAINT "teams_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "account_codes_user_id_index" ON "account_codes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "alerts_one_unresolved_per_cause" ON "alerts" USING btree ("machine_id","type","subject") WHERE "status" <> 'resolved';--> statement-breakpoint
CREATE INDEX "alerts_machine_id_raised_at_seq_index" ON "alerts" USING btree ("machine_id","raised_at","seq");--> statement-breakpoint
CREATE INDEX "alerts_status_raised_at_seq_index" ON "alerts" USING btree ("status","raised_at","seq");--> statement-breakpoint
CREATE INDEX "alerts_raised_at_seq_index" ON "alerts" USING btree ("raised_at","seq");--> statement-breakpoint
CREATE INDEX "alerts_recovers_at_index" ON "alerts" USING btree ("recovers_at") WHERE "recovers_at" is not null;--> statement-breakpoint
CREATE INDEX "chat_messages_thread_id_seq_index" ON "chat_messages" USING btree ("thread_id","seq");--> statement-breakpoint
CREATE INDEX "chat_threads_user_id_updated_at_seq_index" ON "chat_threads" USING btree ("user_id","updated_at","seq");--> statement-breakpoint
CREATE INDEX "chat_threads_machine_id_index" ON "chat_threads" USING btree ("machine_id");--> statement-breakpoint
CREATE INDEX "chat_threads_answer_due_at_index" ON "chat_threads" USING btree ("answer_due_at") WHERE "answer_due_at" is not null;--> statement-breakpoint
CREATE INDEX "commands_seq_index" ON "commands" USING btree ("seq");--> statement-breakpoint
CREATE INDEX "commands_owner_account_id_seq_index" ON "commands" USING btree ("owner_account_id","seq");--> statement-breakpoint
CREATE INDEX "commands_machine_id_seq_index" ON "commands" USING btree ("machine_id","seq");--> statement-breakpoint
CREATE INDEX "commands_project_id_seq_index" ON "commands" USING btree ("project_id","seq");--> statement-breakpoint
CREATE INDEX "commands_by_deadline" ON "commands" USING btree ("deadline_at") WHERE "commands"."deadline_at" is not null;--> statement-breakpoint
CREATE INDEX "disk_samples_ts_index" ON "disk_samples" USING btree ("ts");--> statement-breakpoint
CREATE INDEX "machines_owner_account_id_hardware_id_index" ON "machines" USING btree ("owner_account_id","hardware_id");--> statement-breakpoint
CREATE INDEX "machines_able_to_relay" ON "machines" USING btree ("owner_account_id",("network" ->> 'lanId'),"paired_at") WHERE "machines"."state" = 'online' and "machines"."link_id" is not null;--> statement-breakpoint
CREATE INDEX "machines_asleep" ON "machines" USING btree ("owner_account_id") WHERE "machines"."state" = 'asleep';--> statement-breakpoint
CREATE INDEX "log_batches_source_id_seq_index" ON "log_batches" USING btree ("source_id","seq");--> statement-breakpoint
CREATE UNIQUE INDEX "log_batches_source_id_batch_id_index" ON "log_batches" USING btree ("source_id","batch_id");--> statement-breakpoint
CREATE INDEX "deliveries_channel_due_at_index" ON "deliveries" USING btree ("channel","due_at");--> statement-breakpoint
CREATE INDEX "deliveries_alert_id_index" ON "deliveries" USING btree ("alert_id");--> statement-breakpoint
CREATE INDEX "invitations_team_id_index" ON "invitations" USING btree ("team_id");--> statement-breakpoint
CREATE INDEX "memberships_team_id_index" ON "memberships" USING btree ("team_id");