from uuid import UUID

from fastapi import APIRouter

from aplomb.auth.dependencies import CurrentUser
from aplomb.dependencies import Session
from aplomb.entitlements.dependencies import CurrentEntitlement
from aplomb.entitlements.errors import EntitlementExpiredError, EntitlementRequiredError
from aplomb.errors import describe_errors
from aplomb.plans import queries, service
from aplomb.plans.errors import PlanNotFoundError
from aplomb.plans.models import PlanRecord
from aplomb.plans.schemas import CreatePlanRequest, Plan, PlanRevision

router = APIRouter(prefix="/plans", tags=["plans"])


@router.post(
    "", responses=describe_errors(EntitlementRequiredError, EntitlementExpiredError, PlanNotFoundError)
)
async def create_plan(body: CreatePlanRequest, user: CurrentUser, session: Session) -> Plan:
    """Idempotent on `id`. Replacing the active plan archives it, and requires an entitlement."""
    return await service.create_plan(session, user.id, body)


@router.get("")
async def list_plans(user: CurrentUser, session: Session, entitlement: CurrentEntitlement) -> list[Plan]:
    """Oldest first, archived plans included."""
    return await queries.load_plans(session, user.id, entitlement)


@router.get("/revisions")
async def list_plan_revisions(
    user: CurrentUser, session: Session, entitlement: CurrentEntitlement
) -> list[PlanRevision]:
    """Tells a client which of its cached plans to download again."""
    return await queries.load_revisions(session, user.id, entitlement)


@router.get("/active", responses=describe_errors(PlanNotFoundError))
async def get_active_plan(user: CurrentUser, session: Session, entitlement: CurrentEntitlement) -> Plan:
    return await queries.load_plan(session, user.id, entitlement, queries.IS_ACTIVE)


@router.get("/{plan_id}", responses=describe_errors(PlanNotFoundError))
async def get_plan(
    plan_id: UUID, user: CurrentUser, session: Session, entitlement: CurrentEntitlement
) -> Plan:
    return await queries.load_plan(session, user.id, entitlement, PlanRecord.id == plan_id)
