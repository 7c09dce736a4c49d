from fastapi import APIRouter

from aplomb.auth.dependencies import CurrentUser
from aplomb.auth.errors import UnauthorizedError
from aplomb.dependencies import Session
from aplomb.errors import ApiError, RequestTooLargeError, describe_errors
from aplomb.sync.schemas import MAX_CHANGE_COUNT, SyncRequest, SyncResponse
from aplomb.sync.service import synchronize

router = APIRouter(tags=["sync"])


class TooManyChangesError(ApiError):
    status = 413
    code = "too_many_changes"
    message = f"`changes` has more than {MAX_CHANGE_COUNT} items."


@router.post("/sync", responses=describe_errors(UnauthorizedError, TooManyChangesError, RequestTooLargeError))
async def sync_rows(body: SyncRequest, user: CurrentUser, session: Session) -> SyncResponse:
    """Stores `changes`, then returns one page of the rows after `cursor` and the winner of each lost push."""
    if len(body.changes) > MAX_CHANGE_COUNT:
        raise TooManyChangesError
    return await synchronize(session, user, body)
