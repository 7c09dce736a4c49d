-- The checkpoint caches totals derived from these four tables. A log of an archived plan invalidates it at any
-- date, because that log decides whether the plan's earlier days count.
CREATE TRIGGER plansInsertInvalidatesCheckpoint AFTER INSERT ON plans BEGIN
  DELETE FROM trainingCheckpoints;
END;
--> statement-breakpoint
CREATE TRIGGER plansUpdateInvalidatesCheckpoint AFTER UPDATE ON plans BEGIN
  DELETE FROM trainingCheckpoints;
END;
--> statement-breakpoint
CREATE TRIGGER plansDeleteInvalidatesCheckpoint AFTER DELETE ON plans BEGIN
  DELETE FROM trainingCheckpoints;
END;
--> statement-breakpoint
CREATE TRIGGER planDaysInsertInvalidatesCheckpoint AFTER INSERT ON planDays BEGIN
  DELETE FROM trainingCheckpoints WHERE lastDate >= NEW.date;
END;
--> statement-breakpoint
CREATE TRIGGER planDaysUpdateInvalidatesCheckpoint AFTER UPDATE ON planDays BEGIN
  DELETE FROM trainingCheckpoints WHERE lastDate >= OLD.date
    OR lastDate >= NEW.date;
END;
--> statement-breakpoint
CREATE TRIGGER planDaysDeleteInvalidatesCheckpoint AFTER DELETE ON planDays BEGIN
  DELETE FROM trainingCheckpoints WHERE lastDate >= OLD.date;
END;
--> statement-breakpoint
CREATE TRIGGER sessionLogsInsertInvalidatesCheckpoint AFTER INSERT ON sessionLogs BEGIN
  DELETE FROM trainingCheckpoints WHERE lastDate >= NEW.date
    OR EXISTS (SELECT 1 FROM planDays JOIN plans ON plans.id = planDays.planId WHERE planDays.id = NEW.planDayId AND plans.status = 'archived');
END;
--> statement-breakpoint
CREATE TRIGGER sessionLogsUpdateInvalidatesCheckpoint AFTER UPDATE ON sessionLogs BEGIN
  DELETE FROM trainingCheckpoints WHERE lastDate >= OLD.date
    OR EXISTS (SELECT 1 FROM planDays JOIN plans ON plans.id = planDays.planId WHERE planDays.id = OLD.planDayId AND plans.status = 'archived')
    OR lastDate >= NEW.date
    OR EXISTS (SELECT 1 FROM planDays JOIN plans ON plans.id = planDays.planId WHERE planDays.id = NEW.planDayId AND plans.status = 'archived');
END;
--> statement-breakpoint
CREATE TRIGGER sessionLogsDeleteInvalidatesCheckpoint AFTER DELETE ON sessionLogs BEGIN
  DELETE FROM trainingCheckpoints WHERE lastDate >= OLD.date
    OR EXISTS (SELECT 1 FROM planDays JOIN plans ON plans.id = planDays.planId WHERE planDays.id = OLD.planDayId AND plans.status = 'archived');
END;
--> statement-breakpoint
CREATE TRIGGER setLogsInsertInvalidatesCheckpoint AFTER INSERT ON setLogs BEGIN
  DELETE FROM trainingCheckpoints WHERE lastDate >= (SELECT date FROM sessionLogs WHERE id = NEW.sessionLogId);
END;
--> statement-breakpoint
CREATE TRIGGER setLogsUpdateInvalidatesCheckpoint AFTER UPDATE ON setLogs BEGIN
  DELETE FROM trainingCheckpoints WHERE lastDate >= (SELECT date FROM sessionLogs WHERE id = OLD.sessionLogId)
    OR lastDate >= (SELECT date FROM sessionLogs WHERE id = NEW.sessionLogId);
END;
--> statement-breakpoint
CREATE TRIGGER setLogsDeleteInvalidatesCheckpoint AFTER DELETE ON setLogs BEGIN
  DELETE FROM trainingCheckpoints WHERE lastDate >= (SELECT date FROM sessionLogs WHERE id = OLD.sessionLogId);
END;
