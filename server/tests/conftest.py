"""Fixtures on one migrated database per run, which is emptied before each test that uses `app`."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

import httpx
import pytest
from sqlalchemy import text

from aplomb.accounts.service import find_or_create_user
from aplomb.app import create_app
from aplomb.auth.tokens import issue_token
from aplomb.context import Services, get_app_context
from aplomb.entitlements.service import grant_entitlement
from aplomb.photos.storage import DirectoryPhotoStorage
from aplomb_dev.apple import FakeAppleClient
from aplomb_dev.databases import create_temporary_database
from aplomb_dev.processes import run_maildev
from aplomb_dev.receipts import FakeReceiptVerifier
from aplomb_dev.settings import DevSettings
from tests.fakes import RecordingMailer
from tests.helpers import create_client


@dataclass(frozen=True)
class Trainee:
    """A signed-in user. `client` sends the bearer token."""

    id: UUID
    email: str
    token: str
    client: httpx.AsyncClient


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
    return DevSettings(
        database_url=database_url,
        public_url="https://aplomb.example.com",
        app_link_prefix="aplomb://",
        photo_directory=tmp_path_factory.mktemp("photos"),
        run_scheduled_jobs=False,
    )


@pytest.fixture(scope="session")
async def running_app(settings):
    services = Services(
        mailer=RecordingMailer(),
        photo_storage=DirectoryPhotoStorage(settings.photo_directory),
        apple_client=FakeAppleClient(),
        receipt_verifier=FakeReceiptVerifier(),
    )
    app = create_app(settings, services)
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
def create_trainee(app, context):
    async def create(*, email=None, locale="en", entitled_until=None):
        async with context.session_factory.begin() as session:
            user = await find_or_create_user(session, email or f"{uuid4().hex}@example.com", locale)
            token = issue_token(session, context.settings, user.id)
            if entitled_until:
                await grant_entitlement(session, user.id, entitled_until)
        return Trainee(user.id, user.email, token, create_client(app, token))

    return create


@pytest.fixture
async def free_trainee(create_trainee):
    return await create_trainee()


@pytest.fixture
async def paid_trainee(create_trainee):
    return await create_trainee(entitled_until=datetime.now(UTC) + timedelta(days=3650))
