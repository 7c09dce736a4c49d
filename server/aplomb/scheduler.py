"""Periodic jobs. Every process schedules them, and an advisory lock lets one at a time run each."""

import zlib
from collections.abc import Awaitable, Callable, Iterable
from dataclasses import dataclass
from datetime import UTC, timedelta

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import func, select

from aplomb.context import AppContext
from aplomb.database import is_connection_error

logger = structlog.get_logger()


@dataclass(frozen=True)
class Job:
    """`run` must be idempotent: processes take turns, and the lock is lost with its connection."""

    name: str
    interval: timedelta
    run: Callable[[AppContext], Awaitable[None]]


async def run_exclusively(job: Job, context: AppContext) -> None:
    """Run `job`, unless another process is running it."""
    lock_key = zlib.crc32(job.name.encode())
    try:
        async with context.session_factory.begin() as session:
            if await session.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
                await job.run(context)
    except Exception as error:
        if not is_connection_error(error):
            raise
        logger.warning("job_interrupted", job=job.name, error=repr(error))


def create_scheduler(jobs: Iterable[Job], context: AppContext) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"coalesce": True, "misfire_grace_time": None})
    for job in jobs:
        scheduler.add_job(
            run_exclusively,
            "interval",
            args=[job, context],
            name=job.name,
            seconds=job.interval.total_seconds(),
        )
    return scheduler
