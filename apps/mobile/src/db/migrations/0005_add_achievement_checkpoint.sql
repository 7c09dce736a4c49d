-- The table is a cache, so its row is not copied. The existing triggers apply to both kinds of row.
DROP TABLE `trainingCheckpoints`;
--> statement-breakpoint
CREATE TABLE `trainingCheckpoints` (
	`kind` text PRIMARY KEY NOT NULL,
	`lastDate` text NOT NULL,
	`totals` text,
	`achievements` text
);
--> statement-breakpoint
CREATE TRIGGER checkInsInsertInvalidatesCheckpoint AFTER INSERT ON checkIns BEGIN
  DELETE FROM trainingCheckpoints WHERE kind = 'achievements' AND lastDate >= NEW.date;
END;
--> statement-breakpoint
CREATE TRIGGER checkInsUpdateInvalidatesCheckpoint AFTER UPDATE ON checkIns BEGIN
  DELETE FROM trainingCheckpoints WHERE kind = 'achievements' AND lastDate >= min(OLD.date, NEW.date);
END;
--> statement-breakpoint
CREATE TRIGGER checkInsDeleteInvalidatesCheckpoint AFTER DELETE ON checkIns BEGIN
  DELETE FROM trainingCheckpoints WHERE kind = 'achievements' AND lastDate >= OLD.date;
END;
--> statement-breakpoint
CREATE TRIGGER foodEntriesInsertInvalidatesCheckpoint AFTER INSERT ON foodEntries BEGIN
  DELETE FROM trainingCheckpoints WHERE kind = 'achievements' AND lastDate >= NEW.date;
END;
--> statement-breakpoint
CREATE TRIGGER foodEntriesUpdateInvalidatesCheckpoint AFTER UPDATE ON foodEntries BEGIN
  DELETE FROM trainingCheckpoints WHERE kind = 'achievements' AND lastDate >= min(OLD.date, NEW.date);
END;
--> statement-breakpoint
CREATE TRIGGER foodEntriesDeleteInvalidatesCheckpoint AFTER DELETE ON foodEntries BEGIN
  DELETE FROM trainingCheckpoints WHERE kind = 'achievements' AND lastDate >= OLD.date;
END;
--> statement-breakpoint
CREATE TRIGGER nutritionTargetsInsertInvalidatesCheckpoint AFTER INSERT ON nutritionTargets BEGIN
  DELETE FROM trainingCheckpoints WHERE kind = 'achievements' AND lastDate >= NEW.date;
END;
--> statement-breakpoint
CREATE TRIGGER nutritionTargetsUpdateInvalidatesCheckpoint AFTER UPDATE ON nutritionTargets BEGIN
  DELETE FROM trainingCheckpoints WHERE kind = 'achievements' AND lastDate >= min(OLD.date, NEW.date);
END;
--> statement-breakpoint
CREATE TRIGGER nutritionTargetsDeleteInvalidatesCheckpoint AFTER DELETE ON nutritionTargets BEGIN
  DELETE FROM trainingCheckpoints WHERE kind = 'achievements' AND lastDate >= OLD.date;
END;
