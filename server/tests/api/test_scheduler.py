import asyncio
from datetime import timedelta

from structlog.testing import capture_logs

from aplomb.scheduler import Job, run_exclusively


async def test_job_is_skipped_while_another_process_runs_it(context):
    has_started, may_finish = asyncio.Event(), asyncio.Event()
    runs = []

    async def run(_context):
        runs.append("run")
        has_started.set()
        await may_finish.wait()

    job = Job("example", timedelta(minutes=1), run)
    first_run = asyncio.create_task(run_exclusively(job, context))
    await has_started.wait()

    await run_exclusively(job, context)
    may_finish.set()
    await first_run

    assert runs == ["run"]


async def test_lost_connection_is_logged_as_warning(context):
    async def run(_context):
        raise ConnectionRefusedError

    with capture_logs() as entries:
        await run_exclusively(Job("example", timedelta(minutes=1), run), context)

    assert [(entry["log_level"], entry["event"]) for entry in entries] == [("warning", "job_interrupted")]


async def test_lock_is_released_after_each_run(context):
    runs = []

    async def run(_context):
        runs.append("run")

    job = Job("example", timedelta(minutes=1), run)
    await run_exclusively(job, context)
    await run_exclusively(job, context)

    assert runs == ["run", "run"]
