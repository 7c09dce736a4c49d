"""The dev entry point: `uvicorn aplomb_dev.main:app`, with `server` and `dev` on PYTHONPATH."""

import structlog
from fastapi.middleware.cors import CORSMiddleware

from aplomb.app import create_app
from aplomb.context import Services
from aplomb.emails.mailer import SmtpMailer
from aplomb.logs import configure_logging
from aplomb.photos.storage import DirectoryPhotoStorage
from aplomb.settings import load_settings
from aplomb_dev.apple import FakeAppleClient
from aplomb_dev.receipts import FakeReceiptVerifier
from aplomb_dev.router import router
from aplomb_dev.settings import DevSettings

configure_logging(structlog.dev.ConsoleRenderer(colors=False, pad_event_to=0))
settings = load_settings(DevSettings)
apple_client = FakeAppleClient()

app = create_app(
    settings,
    Services(
        mailer=SmtpMailer(settings.smtp_url),
        photo_storage=DirectoryPhotoStorage(settings.photo_directory),
        apple_client=apple_client,
        receipt_verifier=FakeReceiptVerifier(),
    ),
)
app.state.fake_apple_client = apple_client
app.include_router(router)
# The browser preview is served from another port.
app.add_middleware(
    CORSMiddleware,
    allow_origin_regex=r"http://(localhost|127\.0\.0\.1)(:\d+)?",
    allow_methods=["*"],
    allow_headers=["*"],
    expose_headers=["Content-Disposition", "Retry-After"],
)
