import json
from dataclasses import astuple
from datetime import UTC, datetime, timedelta

import pytest

from tests.examples import Resources, create_examples, download_export, populate_account
from tests.helpers import create_client, get_error

PUBLIC_OPERATIONS = {
    "checkHealth",
    "listProducts",
    "requestSignInLink",
    "verifySignInCode",
    "signInWithApple",
}
PRIVATE_OPERATIONS = sorted(create_examples(Resources()).keys() - PUBLIC_OPERATIONS)


def test_every_operation_has_example(app):
    operations = [operation for methods in app.openapi()["paths"].values() for operation in methods.values()]

    assert {operation["operationId"] for operation in operations} == create_examples(Resources()).keys()


@pytest.mark.parametrize("token", [None, "invalid"])
@pytest.mark.parametrize("operation", PRIVATE_OPERATIONS)
async def test_private_route_requires_valid_token(app, operation, token):
    response = await create_examples(Resources())[operation].send(create_client(app, token))

    assert get_error(response) == (401, "unauthorized")


@pytest.fixture
def create_other_trainee(create_trainee):
    return lambda: create_trainee(entitled_until=datetime.now(UTC) + timedelta(days=30))


async def test_no_route_returns_data_of_another_user(paid_trainee, create_other_trainee):
    resources = await populate_account(paid_trainee)
    photo = await paid_trainee.client.get(f"/photos/{resources.photo_id}")

    for operation in PRIVATE_OPERATIONS:
        example = create_examples(resources)[operation]
        response = await example.send((await create_other_trainee()).client)

        # A route may echo an id that the request itself contains.
        private_values = [value for value in astuple(resources) if value not in repr(example)]
        private_values += [str(paid_trainee.id), paid_trainee.email]
        assert [value for value in private_values if value in response.text] == [], operation
        assert response.content != photo.content, operation


@pytest.mark.parametrize(
    "operation", ["getPlan", "createPlan", "downloadPhoto", "deletePhoto", "createProjection"]
)
async def test_resource_of_another_user_is_404(paid_trainee, create_other_trainee, operation):
    example = create_examples(await populate_account(paid_trainee))[operation]

    response = await example.send((await create_other_trainee()).client)

    assert response.status_code == 404


async def test_no_route_changes_data_of_another_user(paid_trainee, create_other_trainee):
    resources = await populate_account(paid_trainee)
    files_before = await download_export(paid_trainee)

    for operation in PRIVATE_OPERATIONS:
        await create_examples(resources)[operation].send((await create_other_trainee()).client)

    assert await download_export(paid_trainee) == files_before


async def test_export_has_no_data_of_another_user(paid_trainee, free_trainee):
    await populate_account(paid_trainee)

    files = await download_export(free_trainee)

    assert [user["email"] for user in json.loads(files.pop("users.json"))] == [free_trainee.email]
    assert all(json.loads(content) == [] for content in files.values())
