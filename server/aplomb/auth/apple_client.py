"""The three calls that the server makes to Apple."""

import time
from dataclasses import dataclass, field
from typing import Protocol

import httpx
import jwt

from aplomb.auth.errors import AppleSignInUnavailableError, InvalidAppleCredentialsError
from aplomb.settings import Settings

APPLE_URL = "https://appleid.apple.com"
TIMEOUT_SECONDS = 10
CLIENT_SECRET_LIFETIME_SECONDS = 300
KEY_CACHE_SECONDS = 24 * 3600
# Bounds how often tokens with an unknown key id can make the server download the keys.
MIN_KEY_REFRESH_SECONDS = 60


class AppleClient(Protocol):
    """Methods raise `InvalidAppleCredentialsError` or `AppleSignInUnavailableError`."""

    @property
    def bundle_id(self) -> str: ...

    async def get_signing_key(self, key_id: str) -> jwt.PyJWK: ...

    async def exchange_code(self, authorization_code: str) -> str:
        """Return the refresh token. Apple accepts each code once."""

    async def revoke_token(self, refresh_token: str) -> None: ...


@dataclass
class HttpAppleClient:
    bundle_id: str
    team_id: str
    key_id: str
    private_key: str = field(repr=False)
    transport: httpx.AsyncBaseTransport | None = None
    _keys: dict[str | None, jwt.PyJWK] = field(default_factory=dict, init=False)
    _keys_downloaded_at: float = field(default=0, init=False)

    async def get_signing_key(self, key_id: str) -> jwt.PyJWK:
        max_cache_age = KEY_CACHE_SECONDS if key_id in self._keys else MIN_KEY_REFRESH_SECONDS
        if time.time() - self._keys_downloaded_at > max_cache_age:
            response = await self._request("GET", "/auth/keys")
            self._keys = {key.key_id: key for key in jwt.PyJWKSet.from_json(response.text).keys}
            self._keys_downloaded_at = time.time()
        if key_id not in self._keys:
            raise InvalidAppleCredentialsError("Apple has no signing key with the token's `kid`.")
        return self._keys[key_id]

    async def exchange_code(self, authorization_code: str) -> str:
        form = {
            **self._create_client_credentials(),
            "grant_type": "authorization_code",
            "code": authorization_code,
        }
        response = await self._request("POST", "/auth/token", form)
        return str(response.json()["refresh_token"])

    async def revoke_token(self, refresh_token: str) -> None:
        form = {
            **self._create_client_credentials(),
            "token_type_hint": "refresh_token",
            "token": refresh_token,
        }
        await self._request("POST", "/auth/revoke", form)

    def _create_client_credentials(self) -> dict[str, str]:
        now = int(time.time())
        claims = {
            "iss": self.team_id,
            "sub": self.bundle_id,
            "aud": APPLE_URL,
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME_SECONDS,
        }
        client_secret = jwt.encode(claims, self.private_key, "ES256", headers={"kid": self.key_id})
        return {"client_id": self.bundle_id, "client_secret": client_secret}

    async def _request(self, method: str, path: str, form: dict[str, str] | None = None) -> httpx.Response:
        try:
            async with httpx.AsyncClient(transport=self.transport, timeout=TIMEOUT_SECONDS) as client:
                response = await client.request(method, APPLE_URL + path, data=form)
        except httpx.TransportError as error:
            raise AppleSignInUnavailableError from error
        if response.status_code == httpx.codes.BAD_REQUEST and "invalid_grant" in response.text:
            raise InvalidAppleCredentialsError
        if not response.is_success:
            raise AppleSignInUnavailableError(f"Apple answered {path} with status {response.status_code}.")
        return response


def create_apple_client(settings: Settings) -> AppleClient | None:
    """Return None unless all four Apple settings are present."""
    if (
        settings.apple_bundle_id
        and settings.apple_team_id
        and settings.apple_key_id
        and settings.apple_private_key_path
    ):
        return HttpAppleClient(
            bundle_id=settings.apple_bundle_id,
            team_id=settings.apple_team_id,
            key_id=settings.apple_key_id,
            private_key=settings.apple_private_key_path.read_text(),
        )
    return None
