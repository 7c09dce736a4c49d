import pytest

from aplomb.emails.delivery import deliver_queued_emails
from aplomb.emails.scheduling import queue_due_emails
from tests.rows import create_change, sync_changes


@pytest.fixture
async def trainee(create_trainee, time_machine):
    """An English-speaking trainee in Paris, on 1 March 2027."""
    time_machine.move_to("2027-03-01T12:00:00Z")
    trainee = await create_trainee()
    await sync_changes(trainee, [create_change("preferences")])
    return trainee


@pytest.fixture
def run_jobs_at(context, mailer, time_machine):
    """Run both e-mail jobs at each time, and return the subjects of all e-mails sent so far."""

    async def run(*timestamps):
        for timestamp in timestamps:
            time_machine.move_to(timestamp)
            await queue_due_emails(context)
            await deliver_queued_emails(context)
        return [message["Subject"] for message in mailer.messages]

    return run
