"""Invalidation events, delivered to every process through NOTIFY when the transaction commits."""

from typing import Literal
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

CHANNEL = "aplomb_events"
NOTIFY_PAYLOAD = func.pg_notify(CHANNEL, bindparam("payload"))

# `tokenRevoked` never reaches a client: it makes the user's sockets check their tokens again.
EventType = Literal[
    "rowsChanged", "planChanged", "entitlementChanged", "photosChanged", "projectionsChanged", "tokenRevoked"
]


class Notification(BaseModel):
    user_id: UUID
    type: EventType


def create_payload(user_id: UUID, event_type: EventType) -> str:
    return Notification(user_id=user_id, type=event_type).model_dump_json()


async def publish_event(session: AsyncSession, user_id: UUID, event_type: EventType) -> None:
    await session.execute(select(NOTIFY_PAYLOAD), {"payload": create_payload(user_id, event_type)})
