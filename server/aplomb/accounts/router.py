from collections.abc import Iterator
from datetime import timedelta
from tempfile import TemporaryFile
from typing import IO, Annotated

from fastapi import APIRouter, Depends
from fastapi.responses import StreamingResponse

from aplomb.accounts.deletion import erase_account
from aplomb.accounts.export import write_export
from aplomb.accounts.schemas import Account
from aplomb.accounts.service import describe_account
from aplomb.auth.dependencies import CurrentUser
from aplomb.auth.errors import UnauthorizedError
from aplomb.dependencies import Context, Session
from aplomb.errors import describe_errors
from aplomb.rate_limits.service import RateLimit, RateLimitedError, consume_rate_limit

EXPORT_LIMIT = RateLimit("export", 20, timedelta(hours=1))
EXPORT_CHUNK_BYTES = 256 * 1024
ZIP_CONTENT = {"application/zip": {"schema": {"type": "string", "format": "binary"}}}

router = APIRouter(prefix="/account", tags=["account"], responses=describe_errors(UnauthorizedError))


def open_temporary_file() -> Iterator[IO[bytes]]:
    """The file stays open until the response is sent."""
    with TemporaryFile() as file:
        yield file


@router.get("")
async def get_account(user: CurrentUser, session: Session) -> Account:
    return await describe_account(session, user)


@router.delete("", status_code=204)
async def delete_account(user: CurrentUser, session: Session, context: Context) -> None:
    """Removes every row and photo, and revokes every token."""
    await erase_account(session, context.services, user)


@router.get(
    "/export",
    response_class=StreamingResponse,
    responses={200: {"content": ZIP_CONTENT}, **describe_errors(RateLimitedError)},
)
async def export_account(
    user: CurrentUser,
    session: Session,
    context: Context,
    file: Annotated[IO[bytes], Depends(open_temporary_file)],
) -> StreamingResponse:
    """A ZIP archive with one JSON file per table, and the photos."""
    await consume_rate_limit(session, EXPORT_LIMIT, user.id)
    # Spooling to disk keeps a slow download from holding a database connection.
    await write_export(session, context.services.photo_storage, user.id, file)
    headers = {
        "Cache-Control": "no-store",
        "Content-Disposition": 'attachment; filename="aplomb-export.zip"',
        "Content-Length": str(file.tell()),
    }
    file.seek(0)
    return StreamingResponse(
        iter(lambda: file.read(EXPORT_CHUNK_BYTES), b""), 200, headers, "application/zip"
    )
