"""A stand-in for Apple's server, with a local key pair."""

import secrets
import time

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from jwt.algorithms import RSAAlgorithm

from aplomb.auth.apple_client import APPLE_URL
from aplomb.auth.errors import InvalidAppleCredentialsError

KEY_ID = "local"
IDENTITY_TOKEN_LIFETIME_SECONDS = 600


class FakeAppleClient:
    bundle_id = "app.aplomb.dev"

    def __init__(self) -> None:
        self.private_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
        self.unused_codes: set[str] = set()
        self.revoked_tokens: list[str] = []

    def issue_identity_token(self, **claims: object) -> str:
        default_claims = {
            "iss": APPLE_URL,
            "aud": self.bundle_id,
            "exp": int(time.time()) + IDENTITY_TOKEN_LIFETIME_SECONDS,
            "email_verified": "true",
        }
        return jwt.encode(default_claims | claims, self.private_key, "RS256", headers={"kid": KEY_ID})

    def issue_authorization_code(self) -> str:
        code = secrets.token_hex(16)
        self.unused_codes.add(code)
        return code

    async def get_signing_key(self, key_id: str) -> jwt.PyJWK:
        if key_id != KEY_ID:
            raise InvalidAppleCredentialsError
        return jwt.PyJWK(RSAAlgorithm.to_jwk(self.private_key.public_key(), as_dict=True))

    async def exchange_code(self, authorization_code: str) -> str:
        if authorization_code not in self.unused_codes:
            raise InvalidAppleCredentialsError
        self.unused_codes.remove(authorization_code)
        return f"refresh-{authorization_code}"

    async def revoke_token(self, refresh_token: str) -> None:
        self.revoked_tokens.append(refresh_token)
