"""`HttpAppleClient` against a mock transport that answers as Apple documents."""

from datetime import timedelta
from urllib.parse import parse_qsl

import httpx
import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from jwt.algorithms import RSAAlgorithm

from aplomb.auth.apple_client import HttpAppleClient
from aplomb.auth.errors import AppleSignInUnavailableError, InvalidAppleCredentialsError

TEAM_KEY = ec.generate_private_key(ec.SECP256R1())
APPLE_KEY = RSAAlgorithm.to_jwk(rsa.generate_private_key(65537, 2048).public_key(), as_dict=True)


def create_client(*responses):
    """Return the client, and the list that records its requests."""
    requests = []

    def respond(request):
        requests.append(request)
        return responses[len(requests) - 1]

    private_key = TEAM_KEY.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()
    return HttpAppleClient("app.aplomb", "TEAM", "KEY", private_key, httpx.MockTransport(respond)), requests


def create_keys_response(key_id):
    return httpx.Response(200, json={"keys": [APPLE_KEY | {"kid": key_id, "alg": "RS256"}]})


async def test_signing_keys_are_cached():
    client, requests = create_client(create_keys_response("a"))

    await client.get_signing_key("a")
    await client.get_signing_key("a")

    assert [str(request.url) for request in requests] == ["https://appleid.apple.com/auth/keys"]


async def test_rotated_key_is_downloaded_at_most_once_a_minute(time_machine):
    time_machine.move_to("2027-03-01T12:00:00Z")
    client, _ = create_client(create_keys_response("a"), create_keys_response("b"))
    await client.get_signing_key("a")
    with pytest.raises(InvalidAppleCredentialsError):
        await client.get_signing_key("b")

    time_machine.shift(timedelta(seconds=61))

    assert (await client.get_signing_key("b")).key_id == "b"


async def test_code_exchange_is_signed_with_team_key():
    client, requests = create_client(httpx.Response(200, json={"refresh_token": "refresh"}))

    refresh_token = await client.exchange_code("code")

    form = dict(parse_qsl(requests[0].content.decode()))
    claims = jwt.decode(
        form.pop("client_secret"), TEAM_KEY.public_key(), ["ES256"], audience="https://appleid.apple.com"
    )
    assert refresh_token == "refresh"
    assert form == {"client_id": "app.aplomb", "grant_type": "authorization_code", "code": "code"}
    assert (claims["iss"], claims["sub"]) == ("TEAM", "app.aplomb")


async def test_revocation_posts_refresh_token():
    client, requests = create_client(httpx.Response(200))

    await client.revoke_token("refresh")

    assert requests[0].url.path == "/auth/revoke"
    assert dict(parse_qsl(requests[0].content.decode()))["token"] == "refresh"


@pytest.mark.parametrize(
    ("response", "expected_error"),
    [
        (httpx.Response(400, json={"error": "invalid_grant"}), InvalidAppleCredentialsError),
        (httpx.Response(400, json={"error": "invalid_client"}), AppleSignInUnavailableError),
        (httpx.Response(503), AppleSignInUnavailableError),
    ],
)
async def test_only_invalid_grant_is_blamed_on_user(response, expected_error):
    client, _ = create_client(response)

    with pytest.raises(expected_error):
        await client.exchange_code("code")
