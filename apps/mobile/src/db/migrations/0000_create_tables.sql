CREATE TABLE `preferences` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`locale` text NOT NULL,
	`units` text NOT NULL,
	`timeZone` text NOT NULL,
	`notificationsEnabled` integer NOT NULL,
	`notifPermission` text NOT NULL,
	`reminderTime` text NOT NULL,
	`dietaryRestrictions` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`sex` text NOT NULL,
	`birthYear` integer NOT NULL,
	`heightCm` real NOT NULL,
	`startWeightKg` real NOT NULL,
	`targetWeightKg` real NOT NULL,
	`activityLevel` integer NOT NULL,
	`maxPushUps` integer,
	`maxPullUps` integer,
	`maxSquats` integer
);
--> statement-breakpoint
CREATE TABLE `entitlements` (
	`id` integer PRIMARY KEY NOT NULL,
	`entitlement` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `customFoods` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`name` text NOT NULL,
	`kcalPer100g` real NOT NULL,
	`proteinPer100g` real NOT NULL,
	`carbsPer100g` real NOT NULL,
	`fatPer100g` real NOT NULL,
	`portionName` text,
	`portionG` real
);
--> statement-breakpoint
CREATE TABLE `foodEntries` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`date` text NOT NULL,
	`mealType` text NOT NULL,
	`foodId` text,
	`recipeId` text,
	`customFoodId` text,
	`mealPlanItemId` text,
	`servings` real,
	`grams` real NOT NULL,
	`kcal` real NOT NULL,
	`proteinG` real NOT NULL,
	`carbsG` real NOT NULL,
	`fatG` real NOT NULL
);
--> statement-breakpoint
CREATE INDEX `foodEntriesByDate` ON `foodEntries` (`date`);--> statement-breakpoint
CREATE TABLE `mealPlanItems` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`date` text NOT NULL,
	`mealType` text NOT NULL,
	`recipeId` text NOT NULL,
	`servings` real NOT NULL
);
--> statement-breakpoint
CREATE INDEX `mealPlanItemsByDate` ON `mealPlanItems` (`date`);--> statement-breakpoint
CREATE TABLE `nutritionTargets` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`date` text NOT NULL,
	`kcal` integer NOT NULL,
	`proteinG` integer NOT NULL,
	`carbsG` integer NOT NULL,
	`fatG` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `nutritionTargetsByDate` ON `nutritionTargets` (`date`);--> statement-breakpoint
CREATE TABLE `shoppingItems` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`weekStart` text NOT NULL,
	`foodId` text NOT NULL,
	`grams` real NOT NULL,
	`checked` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `shoppingItemsByWeek` ON `shoppingItems` (`weekStart`);--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`takenAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `projections` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`payload` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `planDays` (
	`id` text PRIMARY KEY NOT NULL,
	`planId` text NOT NULL,
	`date` text NOT NULL,
	`type` text NOT NULL,
	`isLocked` integer NOT NULL,
	`template` text
);
--> statement-breakpoint
CREATE INDEX `planDaysByDate` ON `planDays` (`date`);--> statement-breakpoint
CREATE INDEX `planDaysByPlan` ON `planDays` (`planId`,`date`);--> statement-breakpoint
CREATE TABLE `plans` (
	`id` text PRIMARY KEY NOT NULL,
	`status` text NOT NULL,
	`revision` integer NOT NULL,
	`isLocked` integer NOT NULL,
	`startDate` text NOT NULL,
	`endDate` text NOT NULL,
	`weeks` integer NOT NULL,
	`generatedAt` text NOT NULL,
	`requestSnapshot` text NOT NULL,
	`adaptations` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `activityDays` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`date` text NOT NULL,
	`steps` integer NOT NULL,
	`activeKcal` integer NOT NULL,
	`source` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `activityDaysByDate` ON `activityDays` (`date`);--> statement-breakpoint
CREATE TABLE `checkIns` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`date` text NOT NULL,
	`weightKg` real NOT NULL,
	`waistCm` real,
	`energy` integer NOT NULL,
	`photoId` text
);
--> statement-breakpoint
CREATE INDEX `checkInsByDate` ON `checkIns` (`date`);--> statement-breakpoint
CREATE TABLE `sessionLogs` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`planDayId` text NOT NULL,
	`date` text NOT NULL,
	`startedAt` text NOT NULL,
	`endedAt` text,
	`isExtra` integer NOT NULL,
	`prescription` text NOT NULL,
	`xpEarned` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sessionLogsByDate` ON `sessionLogs` (`date`);--> statement-breakpoint
CREATE INDEX `sessionLogsByPlanDay` ON `sessionLogs` (`planDayId`);--> statement-breakpoint
CREATE INDEX `sessionLogsByStart` ON `sessionLogs` (`startedAt`);--> statement-breakpoint
CREATE INDEX `sessionLogsByEnd` ON `sessionLogs` (`endedAt`);--> statement-breakpoint
CREATE TABLE `setLogs` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`sessionLogId` text NOT NULL,
	`itemIndex` integer NOT NULL,
	`setIndex` integer NOT NULL,
	`exerciseId` text NOT NULL,
	`reps` integer,
	`seconds` integer,
	`swappedFrom` text,
	`loggedAt` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `setLogsBySession` ON `setLogs` (`sessionLogId`);--> statement-breakpoint
CREATE INDEX `setLogsByExercise` ON `setLogs` (`exerciseId`,`loggedAt`);--> statement-breakpoint
CREATE INDEX `setLogsByTime` ON `setLogs` (`loggedAt`);--> statement-breakpoint
CREATE TABLE `outbox` (
	`tableName` text NOT NULL,
	`rowId` text NOT NULL,
	`updatedAt` text NOT NULL,
	`rejectionCode` text,
	PRIMARY KEY(`tableName`, `rowId`)
);
--> statement-breakpoint
CREATE INDEX `outboxByRejectionCode` ON `outbox` (`rejectionCode`);--> statement-breakpoint
CREATE TABLE `syncState` (
	`id` integer PRIMARY KEY NOT NULL,
	`cursor` integer DEFAULT 0 NOT NULL,
	`lastSyncedAt` text
);
