from datetime import timedelta

from aplomb.emails.delivery import deliver_queued_emails
from aplomb.emails.scheduling import queue_due_emails
from aplomb.scheduler import Job

JOBS = (
    Job("queue_due_emails", timedelta(minutes=5), queue_due_emails),
    Job("deliver_queued_emails", timedelta(seconds=10), deliver_queued_emails),
)
