import pytest

from aplomb.auth.apple import hash_nonce
from aplomb_dev.apple import FakeAppleClient
from tests.helpers import get_error

CLAIMS = {"sub": "001234.abcd", "email": "lea@example.com", "nonce": hash_nonce("raw-nonce")}


@pytest.fixture
def apple(context):
    return context.services.apple_client


def create_request(apple, **claims):
    return {
        "identityToken": apple.issue_identity_token(**(CLAIMS | claims)),
        "authorizationCode": apple.issue_authorization_code(),
        "nonce": "raw-nonce",
        "locale": "fr",
    }


async def test_first_apple_sign_in_creates_account(client, apple):
    user = (await client.post("/auth/apple", json=create_request(apple))).json()["user"]

    assert (user["email"], user["locale"]) == ("lea@example.com", "fr")


async def test_verified_address_links_to_existing_account(client, apple, create_trainee):
    trainee = await create_trainee(email="lea@example.com")

    response = await client.post("/auth/apple", json=create_request(apple, email="Lea@example.com"))

    assert response.json()["user"]["id"] == str(trainee.id)


@pytest.mark.parametrize("claims", [{"email_verified": "false"}, {"email_verified": False}, {"email": None}])
async def test_unverified_address_does_not_link(client, apple, create_trainee, claims):
    await create_trainee(email="lea@example.com")

    response = await client.post("/auth/apple", json=create_request(apple, **claims))

    assert get_error(response) == (400, "apple_email_unverified")


async def test_returning_user_is_found_by_subject(client, apple):
    first = await client.post("/auth/apple", json=create_request(apple))

    second = await client.post("/auth/apple", json=create_request(apple, email=None))

    assert second.json()["user"]["id"] == first.json()["user"]["id"]


@pytest.mark.parametrize(
    "claims",
    [{"iss": "https://example.com"}, {"aud": "com.example.other"}, {"exp": 1}, {"nonce": "raw-nonce"}],
    ids=["issuer", "audience", "expiry", "nonce"],
)
async def test_token_with_invalid_claim_is_refused(client, apple, claims):
    response = await client.post("/auth/apple", json=create_request(apple, **claims))

    assert get_error(response) == (400, "invalid_apple_credentials")


async def test_token_signed_with_another_key_is_refused(client, apple):
    request = create_request(apple) | {"identityToken": FakeAppleClient().issue_identity_token(**CLAIMS)}

    assert get_error(await client.post("/auth/apple", json=request)) == (400, "invalid_apple_credentials")


async def test_replayed_request_is_refused(client, apple):
    request = create_request(apple)
    await client.post("/auth/apple", json=request)

    assert get_error(await client.post("/auth/apple", json=request)) == (400, "invalid_apple_credentials")


async def test_account_deletion_revokes_apple_token(client, apple):
    request = create_request(apple)
    token = (await client.post("/auth/apple", json=request)).json()["token"]

    await client.delete("/account", headers={"Authorization": f"Bearer {token}"})

    assert f"refresh-{request['authorizationCode']}" in apple.revoked_tokens
