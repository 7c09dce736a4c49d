"""The sockets connect to a second app instance, so events cross PostgreSQL as between processes."""

import asyncio
import json
import socket
from contextlib import asynccontextmanager

import pytest
import uvicorn
from sqlalchemy import text
from websockets import ConnectionClosed, connect

from aplomb.app import create_app
from aplomb.context import get_app_context
from aplomb.events.publishing import publish_event
from tests.helpers import create_receipt, post_receipt
from tests.rows import create_change, sync_changes

RECEIVE_TIMEOUT_SECONDS = 20


@pytest.fixture(scope="module")
async def events_url(running_app, settings):
    app = create_app(settings, get_app_context(running_app).services)
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        async with app.router.lifespan_context(app):
            await app.state.event_hub.is_listening.wait()
            serving = asyncio.create_task(server.serve([listener]))
            yield f"ws://127.0.0.1:{listener.getsockname()[1]}/events"
            server.should_exit = True
            await serving


async def receive_type(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), RECEIVE_TIMEOUT_SECONDS))["type"]


async def receive_close_code(websocket):
    with pytest.raises(ConnectionClosed):
        await receive_type(websocket)
    return websocket.close_code


@asynccontextmanager
async def open_socket(url, trainee):
    async with connect(url, proxy=None) as websocket:
        await websocket.send(json.dumps({"token": trainee.token}))
        assert await receive_type(websocket) == "ready"
        yield websocket


async def test_push_notifies_second_device(events_url, paid_trainee):
    async with open_socket(events_url, paid_trainee) as websocket:
        await sync_changes(paid_trainee, [create_change("setLogs")])

        assert await receive_type(websocket) == "rowsChanged"


async def test_socket_gets_no_event_of_another_user(events_url, free_trainee, paid_trainee):
    async with open_socket(events_url, free_trainee) as websocket:
        await sync_changes(paid_trainee, [create_change("setLogs")])
        await post_receipt(free_trainee, create_receipt())

        assert await receive_type(websocket) == "entitlementChanged"


async def test_rolled_back_transaction_sends_no_event(events_url, free_trainee, session):
    async with open_socket(events_url, free_trainee) as websocket:
        await publish_event(session, free_trainee.id, "photosChanged")
        await session.rollback()
        await publish_event(session, free_trainee.id, "planChanged")
        await session.commit()

        assert await receive_type(websocket) == "planChanged"


@pytest.mark.parametrize(
    ("message", "expected_code"),
    [('{"token": "invalid"}', 4401), ("{}", 1008), ("hello", 1008), (b"\xff", 1008)],
)
async def test_socket_without_valid_token_is_closed(events_url, message, expected_code):
    async with connect(events_url, proxy=None) as websocket:
        await websocket.send(message)

        assert await receive_close_code(websocket) == expected_code


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/logout"), ("DELETE", "/account")])
async def test_revoking_token_closes_its_socket(events_url, free_trainee, method, path):
    async with open_socket(events_url, free_trainee) as websocket:
        await free_trainee.client.request(method, path)

        assert await receive_close_code(websocket) == 4401


async def test_socket_is_told_to_refresh_after_database_connections_drop(events_url, paid_trainee, session):
    async with open_socket(events_url, paid_trainee) as websocket:
        await session.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
                " WHERE datname = current_database() AND pid <> pg_backend_pid()"
            )
        )

        refresh_types = {await receive_type(websocket) for _ in range(5)}
        await sync_changes(paid_trainee, [create_change("setLogs")])

        assert {"rowsChanged", "planChanged", "entitlementChanged"} <= refresh_types
        assert await receive_type(websocket) == "rowsChanged"
