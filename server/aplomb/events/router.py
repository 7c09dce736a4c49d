"""`WS /events`: the client sends `{"token": ...}`, then receives `{"type": ...}` messages, `ready` first."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from uuid import UUID

from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect, status
from pydantic import BaseModel, ValidationError

from aplomb.auth.errors import UnauthorizedError
from aplomb.auth.tokens import authenticate_token
from aplomb.context import AppContext, get_app_context
from aplomb.database import is_connection_error
from aplomb.dependencies import Context
from aplomb.events.hub import EventHub, Subscription

TOKEN_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401


class TokenMessage(BaseModel):
    token: str


@asynccontextmanager
async def run_event_hub(app: FastAPI) -> AsyncIterator[None]:
    app.state.event_hub = hub = EventHub()
    listener = asyncio.create_task(hub.listen(str(get_app_context(app).settings.database_url)))
    yield
    listener.cancel()
    await asyncio.wait([listener])


router = APIRouter(lifespan=run_event_hub)


@router.websocket("/events")
async def stream_events(websocket: WebSocket, context: Context) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await serve_socket(websocket, context)
        except UnauthorizedError:
            await websocket.close(UNAUTHORIZED_CLOSE_CODE)
        except (TimeoutError, ValidationError):
            await websocket.close(status.WS_1008_POLICY_VIOLATION)
        except Exception as error:
            if not is_connection_error(error):
                raise
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def serve_socket(websocket: WebSocket, context: AppContext) -> None:
    token = await receive_token(websocket)
    hub: EventHub = websocket.app.state.event_hub
    with hub.subscribe(await authenticate_socket(context, token)) as subscription:
        await websocket.send_json({"type": "ready"})
        tasks = [
            asyncio.create_task(forward_events(websocket, subscription, context, token)),
            asyncio.create_task(wait_for_disconnect(websocket)),
        ]
        try:
            finished_tasks, _ = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
        finally:
            for task in tasks:
                task.cancel()
        await asyncio.gather(*finished_tasks)


async def receive_token(websocket: WebSocket) -> str:
    async with asyncio.timeout(TOKEN_TIMEOUT_SECONDS):
        message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return TokenMessage.model_validate_json(message.get("text") or "").token


async def authenticate_socket(context: AppContext, token: str) -> UUID:
    async with context.session_factory() as session:
        authentication = await authenticate_token(session, context.settings, token)
        return authentication.user.id


async def forward_events(
    websocket: WebSocket, subscription: Subscription, context: AppContext, token: str
) -> None:
    while True:
        event_types = await subscription.take_events()
        if "tokenRevoked" in event_types:
            await authenticate_socket(context, token)
        for event_type in sorted(event_types - {"tokenRevoked"}):
            await websocket.send_json({"type": event_type})


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
