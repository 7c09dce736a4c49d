CREATE TABLE `sessionProgresses` (
	`sessionLogId` text PRIMARY KEY NOT NULL,
	`progress` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `trainingCheckpoints` (
	`lastDate` text PRIMARY KEY NOT NULL,
	`totalXp` integer NOT NULL,
	`streak` integer NOT NULL,
	`bestStreak` integer NOT NULL,
	`sessionCount` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `setLogsByResult` ON `setLogs` (`exerciseId`,reps desc,seconds desc,`loggedAt`);