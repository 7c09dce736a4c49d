"""Fixtures on one migrated database per run, which is emptied before each test that uses `app`."""

from datetime import UTC, datetime, timedelta
from functools import partial

import pytest
from sqlalchemy import text

from aplomb.context import get_app_context
from aplomb_dev.databases import create_temporary_database
from aplomb_dev.processes import run_maildev
from tests.apps import create_test_app, create_test_settings, sign_in
from tests.helpers import create_client


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def inbox(tmp_path_factory):
    with run_maildev(tmp_path_factory.mktemp("maildev")) as inbox:
        yield inbox


@pytest.fixture(scope="session")
def settings(database_url, tmp_path_factory):
    return create_test_settings(database_url, tmp_path_factory.mktemp("photos"))


@pytest.fixture(scope="session")
async def running_app(settings):
    app = create_test_app(settings)
    async with app.router.lifespan_context(app):
        await app.state.event_hub.is_listening.wait()
        yield app


@pytest.fixture
async def app(running_app):
    context = get_app_context(running_app)
    context.services.mailer.messages.clear()
    context.services.mailer.is_failing = False
    async with context.session_factory.begin() as session:
        for table_name in ("users", "sign_in_codes", "rate_limit_windows"):
            await session.execute(text(f"DELETE FROM {table_name}"))
    return running_app


@pytest.fixture
def context(app):
    return get_app_context(app)


@pytest.fixture
def mailer(context):
    return context.services.mailer


@pytest.fixture
async def session(context):
    """Commit what a request must see."""
    async with context.session_factory() as session:
        yield session


@pytest.fixture
def client(app):
    """A client without a token."""
    return create_client(app)


@pytest.fixture
def create_trainee(app):
    return partial(sign_in, app)


@pytest.fixture
async def free_trainee(create_trainee):
    return await create_trainee()


@pytest.fixture
async def paid_trainee(create_trainee):
    return await create_trainee(entitled_until=datetime.now(UTC) + timedelta(days=3650))
