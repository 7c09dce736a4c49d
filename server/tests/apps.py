"""Builds the app with its fakes, and signs users in to it."""

from dataclasses import dataclass
from uuid import UUID, uuid4

import httpx

from aplomb.accounts.service import find_or_create_user
from aplomb.app import create_app
from aplomb.auth.tokens import issue_token
from aplomb.context import Services, get_app_context
from aplomb.entitlements.service import grant_entitlement
from aplomb.photos.storage import DirectoryPhotoStorage
from aplomb_dev.apple import FakeAppleClient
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


def create_test_settings(database_url, photo_directory):
    return DevSettings(
        database_url=database_url,
        public_url="https://aplomb.example.com",
        app_link_prefix="aplomb://",
        photo_directory=photo_directory,
        run_scheduled_jobs=False,
    )


def create_test_app(settings):
    services = Services(
        mailer=RecordingMailer(),
        photo_storage=DirectoryPhotoStorage(settings.photo_directory),
        apple_client=FakeAppleClient(),
        receipt_verifier=FakeReceiptVerifier(),
    )
    return create_app(settings, services)


async def sign_in(app, *, email=None, locale="en", entitled_until=None):
    context = get_app_context(app)
    async with context.session_factory.begin() as session:
        user = await find_or_create_user(session, email or f"{uuid4().hex}@example.com", locale)
        token = issue_token(session, context.settings, user.id)
        if entitled_until:
            await grant_entitlement(session, user.id, entitled_until)
    return Trainee(user.id, user.email, token, create_client(app, token))
