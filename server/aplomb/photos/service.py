from collections.abc import Awaitable, Callable, Sequence
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from aplomb.accounts.service import lock_user
from aplomb.context import AppContext
from aplomb.entitlements.errors import EntitlementExpiredError, EntitlementRequiredError
from aplomb.entitlements.rules import calculate_access_end, is_recorded_in_time
from aplomb.entitlements.service import load_entitlement
from aplomb.errors import NotFoundError
from aplomb.events.publishing import publish_event
from aplomb.photos.errors import PhotoTooLargeError, UploadCancelledError
from aplomb.photos.models import StoredPhoto
from aplomb.photos.processing import process_photo
from aplomb.photos.schemas import PhotoUpload
from aplomb.photos.storage import PhotoStorage
from aplomb.progress.models import CheckIn
from aplomb.progress.schemas import CheckInRow
from aplomb.rate_limits.service import RateLimit, consume_rate_limit
from aplomb.sync.service import store_rows

MAX_FILE_BYTES = 15 * 1024 * 1024
UPLOAD_RATE_LIMIT = RateLimit("photo_upload", max_request_count=60, window=timedelta(hours=1))


async def store_photo(
    session: AsyncSession,
    context: AppContext,
    user_id: UUID,
    upload: PhotoUpload,
    is_cancelled: Callable[[], Awaitable[bool]],
) -> StoredPhoto:
    """Idempotent on `upload.id`: a repeated upload returns the first photo."""
    photo_id = upload.id or uuid4()
    taken_at = upload.taken_at or datetime.now(UTC)
    if photo := await session.get(StoredPhoto, (user_id, photo_id)):
        return photo
    if upload.kind == "checkin":
        await _require_entitlement(session, user_id, taken_at)
    await consume_rate_limit(session, UPLOAD_RATE_LIMIT, user_id)
    # The commit counts refused files too, and frees the connection while the image waits for its turn.
    await session.commit()

    if (upload.file.size or 0) > MAX_FILE_BYTES:
        raise PhotoTooLargeError
    jpeg, analysis = await process_photo(upload.file.file, upload.kind, context.settings.pose_model_path)
    if await is_cancelled():
        raise UploadCancelledError

    # The lock orders this write against a retry of the same upload and against a deletion.
    await lock_user(session, user_id)
    if photo := await session.get(StoredPhoto, (user_id, photo_id)):
        return photo
    photo = StoredPhoto(
        user_id=user_id,
        id=photo_id,
        kind=upload.kind,
        storage_key=await context.services.photo_storage.save(user_id, jpeg),
        taken_at=taken_at,
        status=analysis.status,
        breadth_ratio=analysis.breadth_ratio,
    )
    session.add(photo)
    await publish_event(session, user_id, "photosChanged")
    return photo


async def load_photo(session: AsyncSession, user_id: UUID, photo_id: UUID) -> StoredPhoto:
    photo = await session.get(StoredPhoto, (user_id, photo_id))
    if photo is None:
        raise NotFoundError
    return photo


async def load_photos(session: AsyncSession, user_id: UUID) -> Sequence[StoredPhoto]:
    statement = select(StoredPhoto).where(StoredPhoto.user_id == user_id).order_by(StoredPhoto.taken_at)
    return (await session.scalars(statement)).all()


async def read_jpeg(session: AsyncSession, storage: PhotoStorage, user_id: UUID, photo_id: UUID) -> bytes:
    photo = await load_photo(session, user_id, photo_id)
    try:
        return await storage.read(user_id, photo.storage_key)
    except FileNotFoundError as error:
        raise NotFoundError from error


async def erase_photo(session: AsyncSession, storage: PhotoStorage, user_id: UUID, photo_id: UUID) -> None:
    await lock_user(session, user_id)
    photo = await load_photo(session, user_id, photo_id)
    await session.delete(photo)
    await _clear_links(session, user_id, CheckIn.photo_id == photo_id)
    await storage.delete(user_id, photo.storage_key)


async def erase_all_photos(session: AsyncSession, storage: PhotoStorage, user_id: UUID) -> None:
    await lock_user(session, user_id)
    await session.execute(delete(StoredPhoto).where(StoredPhoto.user_id == user_id))
    await _clear_links(session, user_id, CheckIn.photo_id.is_not(None))
    await storage.delete_all(user_id)


async def _clear_links(session: AsyncSession, user_id: UUID, is_linked: ColumnElement[bool]) -> None:
    """Unlinks check-ins and notifies the user's phones. A foreign key unlinks the projections."""
    check_ins = await session.scalars(select(CheckIn).where(CheckIn.user_id == user_id, is_linked))
    rows = [CheckInRow.model_validate(check_in) for check_in in check_ins]
    for row in rows:
        row.photo_id = None
        # The smallest step that beats the stored row, so that an edit still waiting on a phone is not lost.
        row.updated_at += timedelta(milliseconds=1)
    if rows:
        await store_rows(session, user_id, {"checkIns": {row.id: row for row in rows}})
    await publish_event(session, user_id, "photosChanged")
    await publish_event(session, user_id, "projectionsChanged")


async def _require_entitlement(session: AsyncSession, user_id: UUID, taken_at: datetime) -> None:
    """Like its check-in, a photo that was taken before the entitlement ended is accepted later."""
    entitlement = await load_entitlement(session, user_id)
    if entitlement.is_entitled:
        return
    if entitlement.expires_at is None:
        raise EntitlementRequiredError
    access_end = calculate_access_end(entitlement.expires_at, entitlement.renews)
    if not is_recorded_in_time(taken_at, access_end):
        raise EntitlementExpiredError
