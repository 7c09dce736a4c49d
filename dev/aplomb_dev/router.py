"""Routes for test logins, seed data and the app's fakes."""

from fastapi import APIRouter, Request

from aplomb.auth.apple import hash_nonce
from aplomb.auth.codes import generate_code, store_code
from aplomb.auth.schemas import EmailAddress, SignInLinkRequest
from aplomb.dependencies import Context, Session
from aplomb.schemas import ApiModel, ShortText
from aplomb_dev.apple import FakeAppleClient

router = APIRouter(prefix="/dev", tags=["dev"])


class IssuedCode(ApiModel):
    code: str


class AppleCredentialsRequest(ApiModel):
    nonce: ShortText
    email: EmailAddress = "apple@example.com"


class AppleCredentials(ApiModel):
    identity_token: str
    authorization_code: str


@router.post("/sign-in-codes")
async def create_sign_in_code(body: SignInLinkRequest, session: Session, context: Context) -> IssuedCode:
    """Issues a real one-time code, without the e-mail and the rate limits."""
    code = generate_code()
    await store_code(session, context.settings, body.email, body.locale, code)
    return IssuedCode(code=code)


@router.post("/apple-credentials")
async def create_apple_credentials(body: AppleCredentialsRequest, request: Request) -> AppleCredentials:
    """Returns what Apple's sheet would. `nonce` is the raw nonce, as in `POST /auth/apple`."""
    apple: FakeAppleClient = request.app.state.fake_apple_client
    return AppleCredentials(
        identity_token=apple.issue_identity_token(
            sub=f"apple-{body.email}", email=body.email, nonce=hash_nonce(body.nonce)
        ),
        authorization_code=apple.issue_authorization_code(),
    )
