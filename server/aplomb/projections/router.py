from fastapi import APIRouter

from aplomb.auth.dependencies import CurrentUser
from aplomb.auth.errors import UnauthorizedError
from aplomb.dependencies import Session
from aplomb.errors import NotFoundError, describe_errors
from aplomb.projections import service
from aplomb.projections.schemas import Projection, ProjectionRequest
from aplomb.rate_limits.service import RateLimitedError

router = APIRouter(tags=["projections"], responses=describe_errors(UnauthorizedError))


@router.post("/projection", responses=describe_errors(NotFoundError, RateLimitedError))
async def create_projection(request: ProjectionRequest, user: CurrentUser, session: Session) -> Projection:
    """Estimate the ranges that following the plan would give. An unreadable photo is ignored."""
    return await service.store_projection(session, user, request)


@router.get("/projections")
async def list_projections(user: CurrentUser, session: Session) -> list[Projection]:
    """The latest 50, newest first."""
    return await service.load_projections(session, user)
