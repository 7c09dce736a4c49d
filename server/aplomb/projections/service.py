from dataclasses import asdict
from datetime import UTC, datetime, timedelta
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from aplomb.accounts.models import User
from aplomb.accounts.schemas import AccountPreferences
from aplomb.accounts.service import get_preferences, lock_user
from aplomb.events.publishing import publish_event
from aplomb.photos.measurement import PhotoStatus
from aplomb.photos.models import StoredPhoto
from aplomb.photos.service import load_photo
from aplomb.plans.generator.schedule import WEEKS_BY_HORIZON_MONTHS
from aplomb.projections.body_fat import estimate_body_fat, is_breadth_plausible
from aplomb.projections.formula import project_ranges, to_body_fat_range
from aplomb.projections.models import StoredProjection
from aplomb.projections.schemas import HorizonRanges, Projection, ProjectionInput, ProjectionRequest
from aplomb.projections.summary import write_summary
from aplomb.projections.trainee import Trainee
from aplomb.projections.weight import assess_target
from aplomb.rate_limits.service import RateLimit, consume_rate_limit

PROJECTION_RATE_LIMIT = RateLimit("projection", max_request_count=100, window=timedelta(hours=1))
MAX_LISTED_PROJECTION_COUNT = 50


async def store_projection(session: AsyncSession, user: User, request: ProjectionRequest) -> Projection:
    # The lock keeps the photo from being deleted before the projection that links it is stored.
    await lock_user(session, user.id)
    await consume_rate_limit(session, PROJECTION_RATE_LIMIT, user.id)
    photo = await load_photo(session, user.id, request.photo_id) if request.photo_id else None
    projection = StoredProjection(
        id=uuid4(), user_id=user.id, created_at=datetime.now(UTC), **request.model_dump()
    )
    session.add(projection)
    await publish_event(session, user.id, "projectionsChanged")
    return _describe_projection(projection, photo, await get_preferences(session, user))


async def load_projections(session: AsyncSession, user: User) -> list[Projection]:
    preferences = await get_preferences(session, user)
    rows = await session.execute(
        select(StoredProjection, StoredPhoto)
        .outerjoin(StoredPhoto)
        .where(StoredProjection.user_id == user.id)
        .order_by(StoredProjection.created_at.desc())
        .limit(MAX_LISTED_PROJECTION_COUNT)
    )
    return [_describe_projection(projection, photo, preferences) for projection, photo in rows]


def _describe_projection(
    projection: StoredProjection, photo: StoredPhoto | None, preferences: AccountPreferences
) -> Projection:
    projection_input = ProjectionInput.model_validate(projection)
    trainee = Trainee(**projection_input.model_dump())
    photo_status, breadth_ratio = _read_measurement(photo, trainee)
    start_body_fat = estimate_body_fat(trainee, breadth_ratio)
    start_body_fat_low, start_body_fat_high = to_body_fat_range(start_body_fat)
    horizons = {
        months: HorizonRanges.model_validate(
            {"months": months, **asdict(project_ranges(trainee, start_body_fat, week_count))}
        )
        for months, week_count in WEEKS_BY_HORIZON_MONTHS.items()
    }
    requested_ranges = horizons[projection.months]
    outlook = assess_target(trainee, WEEKS_BY_HORIZON_MONTHS[projection.months])
    return Projection(
        **requested_ranges.model_dump(),
        id=projection.id,
        user_id=projection.user_id,
        created_at=projection.created_at,
        based_on_photo_id=projection.photo_id,
        photo_status=photo_status,
        start_body_fat_low=start_body_fat_low,
        start_body_fat_high=start_body_fat_high,
        summary_text=write_summary(requested_ranges, outlook, preferences),
        input=projection_input,
        horizons=list(horizons.values()),
    )


def _read_measurement(photo: StoredPhoto | None, trainee: Trainee) -> tuple[PhotoStatus, float | None]:
    """Returns the photo's status for these numbers, and its breadth ratio when it can be used."""
    if photo is None:
        return PhotoStatus.NONE, None
    if photo.breadth_ratio is not None and not is_breadth_plausible(trainee, photo.breadth_ratio):
        return PhotoStatus.IMPLAUSIBLE, None
    return PhotoStatus(photo.status), photo.breadth_ratio
