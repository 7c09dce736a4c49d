"""The `CurrentUser` route parameter."""

from typing import Annotated

import structlog
from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from aplomb.accounts.models import User
from aplomb.auth.errors import UnauthorizedError
from aplomb.auth.tokens import Authentication, authenticate_token
from aplomb.dependencies import Context, Session

bearer_scheme = HTTPBearer(auto_error=False, scheme_name="bearerToken")


async def authenticate_request(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    session: Session,
    context: Context,
) -> Authentication:
    if credentials is None:
        raise UnauthorizedError
    authentication = await authenticate_token(session, context.settings, credentials.credentials)
    structlog.contextvars.bind_contextvars(user_id=str(authentication.user.id))
    return authentication


CurrentAuthentication = Annotated[Authentication, Depends(authenticate_request)]


async def get_current_user(authentication: CurrentAuthentication) -> User:
    return authentication.user


CurrentUser = Annotated[User, Depends(get_current_user)]
