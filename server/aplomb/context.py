"""What requests and jobs share for the lifetime of the app."""

from dataclasses import dataclass

from fastapi import FastAPI

from aplomb.auth.apple_client import AppleClient
from aplomb.database import SessionFactory
from aplomb.emails.mailer import Mailer
from aplomb.entitlements.receipts import ReceiptVerifier
from aplomb.photos.storage import PhotoStorage
from aplomb.settings import Settings


@dataclass(frozen=True)
class Services:
    """The adapters that an entry point passes to `create_app`."""

    mailer: Mailer
    photo_storage: PhotoStorage
    apple_client: AppleClient | None
    receipt_verifier: ReceiptVerifier


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    services: Services
    session_factory: SessionFactory


def get_app_context(app: FastAPI) -> AppContext:
    context: AppContext = app.state.context
    return context
