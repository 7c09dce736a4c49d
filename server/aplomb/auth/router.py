from fastapi import APIRouter, Request, Response
from sqlalchemy.ext.asyncio import AsyncSession

from aplomb.accounts.models import User
from aplomb.accounts.service import describe_account
from aplomb.auth.apple import authenticate_with_apple
from aplomb.auth.codes import redeem_code
from aplomb.auth.dependencies import CurrentAuthentication
from aplomb.auth.errors import (
    AppleEmailUnverifiedError,
    AppleSignInUnavailableError,
    CodeExpiredError,
    EmailDeliveryFailedError,
    InvalidAppleCredentialsError,
    InvalidCodeError,
    TooManyAttemptsError,
    UnauthorizedError,
)
from aplomb.auth.magic_link import send_sign_in_link
from aplomb.auth.schemas import AppleSignInRequest, SignInCodeRequest, SignInLinkRequest, SignInResponse
from aplomb.auth.tokens import issue_token, revoke_token
from aplomb.dependencies import Context, Session
from aplomb.errors import describe_errors
from aplomb.rate_limits.service import RateLimitedError
from aplomb.settings import Settings

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post(
    "/link",
    status_code=202,
    response_class=Response,
    responses=describe_errors(RateLimitedError, EmailDeliveryFailedError),
)
async def request_sign_in_link(
    body: SignInLinkRequest, request: Request, session: Session, context: Context
) -> None:
    """Sends a one-time code. The answer is the same whether or not the account exists."""
    client_host = request.client.host if request.client else None
    await send_sign_in_link(session, context, body.email, body.locale, client_host)


@router.post("/verify", responses=describe_errors(InvalidCodeError, CodeExpiredError, TooManyAttemptsError))
async def verify_sign_in_code(body: SignInCodeRequest, session: Session, context: Context) -> SignInResponse:
    user = await redeem_code(session, context.settings, body.email, body.code)
    return await create_sign_in_response(session, context.settings, user)


@router.post(
    "/apple",
    responses=describe_errors(
        InvalidAppleCredentialsError, AppleEmailUnverifiedError, AppleSignInUnavailableError
    ),
)
async def sign_in_with_apple(body: AppleSignInRequest, session: Session, context: Context) -> SignInResponse:
    if context.services.apple_client is None:
        raise AppleSignInUnavailableError
    user = await authenticate_with_apple(session, context.services.apple_client, body)
    return await create_sign_in_response(session, context.settings, user)


@router.post("/logout", status_code=204, responses=describe_errors(UnauthorizedError))
async def sign_out(authentication: CurrentAuthentication, session: Session) -> None:
    """Revokes this token only."""
    await revoke_token(session, authentication)


async def create_sign_in_response(session: AsyncSession, settings: Settings, user: User) -> SignInResponse:
    return SignInResponse(
        token=issue_token(session, settings, user.id), user=await describe_account(session, user)
    )
