from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Request, Response

from aplomb.auth.dependencies import CurrentUser
from aplomb.auth.errors import UnauthorizedError
from aplomb.dependencies import Context, Session
from aplomb.entitlements.errors import EntitlementExpiredError, EntitlementRequiredError
from aplomb.errors import NotFoundError, RequestTooLargeError, describe_errors
from aplomb.photos import service
from aplomb.photos.errors import InvalidImageError, PhotoTooLargeError
from aplomb.photos.schemas import Photo, PhotoUpload
from aplomb.rate_limits.service import RateLimitedError

router = APIRouter(prefix="/photos", tags=["photos"], responses=describe_errors(UnauthorizedError))


class JpegResponse(Response):
    media_type = "image/jpeg"


@router.post(
    "",
    responses=describe_errors(
        EntitlementRequiredError,
        EntitlementExpiredError,
        PhotoTooLargeError,
        RequestTooLargeError,
        InvalidImageError,
        RateLimitedError,
    ),
)
async def upload_photo(
    upload: Annotated[PhotoUpload, Form(media_type="multipart/form-data")],
    request: Request,
    user: CurrentUser,
    session: Session,
    context: Context,
) -> Photo:
    """Store a photo, and analyze it when `kind` is `dayOne`. Idempotent on `id`."""
    photo = await service.store_photo(session, context, user.id, upload, request.is_disconnected)
    return Photo.model_validate(photo)


@router.get("")
async def list_photos(user: CurrentUser, session: Session) -> list[Photo]:
    """Oldest first."""
    return [Photo.model_validate(photo) for photo in await service.load_photos(session, user.id)]


@router.get("/{id}", response_class=JpegResponse, responses=describe_errors(NotFoundError))
async def download_photo(id: UUID, user: CurrentUser, session: Session, context: Context) -> JpegResponse:
    jpeg = await service.read_jpeg(session, context.services.photo_storage, user.id, id)
    return JpegResponse(jpeg, headers={"Cache-Control": "private, no-store"})


@router.delete("/{id}", status_code=204, responses=describe_errors(NotFoundError))
async def delete_photo(id: UUID, user: CurrentUser, session: Session, context: Context) -> None:
    """Delete one photo, its measurement and the links to it."""
    await service.erase_photo(session, context.services.photo_storage, user.id, id)


@router.delete("", status_code=204)
async def delete_photos(user: CurrentUser, session: Session, context: Context) -> None:
    """Delete every photo, the measurements taken from them, and the projection and check-in links."""
    await service.erase_all_photos(session, context.services.photo_storage, user.id)
