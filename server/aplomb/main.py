"""The production entry point: `uvicorn aplomb.main:app`."""

from aplomb.app import create_app
from aplomb.auth.apple_client import create_apple_client
from aplomb.context import Services
from aplomb.emails.mailer import SmtpMailer
from aplomb.entitlements.receipts import RejectingReceiptVerifier
from aplomb.logs import configure_logging
from aplomb.photos.storage import DirectoryPhotoStorage
from aplomb.settings import Settings, load_settings

configure_logging()
settings = load_settings(Settings)
app = create_app(
    settings,
    Services(
        mailer=SmtpMailer(settings.smtp_url),
        photo_storage=DirectoryPhotoStorage(settings.photo_directory),
        apple_client=create_apple_client(settings),
        receipt_verifier=RejectingReceiptVerifier(),
    ),
)
