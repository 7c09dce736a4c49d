"""The `CurrentEntitlement` route parameter."""

from typing import Annotated

from fastapi import Depends

from aplomb.auth.dependencies import CurrentUser
from aplomb.dependencies import Session
from aplomb.entitlements.schemas import Entitlement
from aplomb.entitlements.service import load_entitlement


async def get_current_entitlement(user: CurrentUser, session: Session) -> Entitlement:
    return await load_entitlement(session, user.id)


CurrentEntitlement = Annotated[Entitlement, Depends(get_current_entitlement)]
