from typing import Literal

from fastapi import APIRouter
from sqlalchemy import text

from aplomb.dependencies import Session
from aplomb.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def check_health(session: Session) -> Health:
    """Answers 200 when the database does."""
    await session.execute(text("SELECT 1"))
    return Health()
