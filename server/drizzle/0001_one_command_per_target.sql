-- A command in flight claims a range of its Mac's targets, and no two claims may overlap:
--   a project's command      that project
--   a fix or a kill          the nil uuid, which stands for the Mac itself
--   a restart or a wake      everything (null bounds make a range endless)
-- Ranges need no extension, unlike comparing plain uuids in an exclusion constraint.
CREATE TYPE "uuid_range" AS RANGE (subtype = uuid);--> statement-breakpoint
ALTER TABLE "commands" ADD CONSTRAINT "commands_one_per_target" EXCLUDE USING gist (
	uuid_range("machine_id", "machine_id", '[]') WITH &&,
	(CASE
		WHEN "kind" IN ('restart_machine', 'wake') THEN uuid_range(NULL, NULL)
		WHEN "project_id" IS NOT NULL THEN uuid_range("project_id", "project_id", '[]')
		ELSE uuid_range(NULL, '00000000-0000-0000-0000-000000000000', '(]')
	END) WITH &&
) WHERE ("status" IN ('confirmed', 'sent', 'running'));
