"""The production entry point and the CLI, as subprocesses with the seven required settings only."""

import json
import subprocess
import sys
from uuid import uuid4

import httpx
import pytest

from aplomb_dev.processes import create_production_environment, run_production_server
from tests.helpers import create_pass_receipt, get_error, read_sign_in_code


@pytest.fixture(scope="module")
def directory(tmp_path_factory):
    return tmp_path_factory.mktemp("production")


@pytest.fixture(scope="module")
def environment(database_url, inbox, directory):
    return create_production_environment(database_url, inbox.smtp_url, directory) | {
        "RUN_SCHEDULED_JOBS": "false"
    }


@pytest.fixture(scope="module")
def client(environment, directory):
    with (
        run_production_server(environment, directory / "server.log") as server,
        httpx.Client(base_url=server.url, timeout=30, trust_env=False) as client,
    ):
        yield client


@pytest.fixture
def credentials(client, inbox):
    email = f"{uuid4().hex}@example.com"
    client.post("/auth/link", json={"email": email, "locale": "en"})
    code = next(read_sign_in_code(message) for message in inbox.read_messages() if message["To"] == email)
    token = client.post("/auth/verify", json={"email": email, "code": code}).json()["token"]
    client.headers["Authorization"] = f"Bearer {token}"
    return {"email": email, "code": code, "token": token}


def run_cli(environment, directory, *arguments):
    command = [sys.executable, "-m", "aplomb.cli", *arguments]
    return subprocess.run(command, env=environment, cwd=directory, capture_output=True, text=True)


@pytest.mark.usefixtures("credentials")
def test_production_refuses_fake_receipt(client):
    receipt = json.dumps(create_pass_receipt(expiresAt="2100-01-01T00:00:00.000Z"))

    response = client.post("/entitlement/receipts", json={"receipt": receipt})

    assert get_error(response) == (400, "invalid_receipt")
    assert client.get("/entitlement").json()["status"] == "free"


@pytest.mark.parametrize("path", ["/dev/sign-in-codes", "/dev/apple-credentials", "/dev/plans"])
def test_production_has_no_dev_route(client, path):
    assert get_error(client.post(path, json={})) == (404, "not_found")


def test_apple_sign_in_is_unavailable_without_its_settings(client):
    body = {"identityToken": "token", "nonce": "nonce", "authorizationCode": "code", "locale": "en"}

    assert get_error(client.post("/auth/apple", json=body)) == (503, "apple_sign_in_unavailable")


def test_log_is_json_without_codes_or_tokens(client, credentials, directory):
    client.get("/unsubscribe", params={"token": credentials["token"]})
    client.get("/health")

    entries = [json.loads(line) for line in (directory / "server.log").read_text().splitlines()]
    log_text = json.dumps([entry | {"timestamp": None} for entry in entries])
    assert "/unsubscribe" in log_text
    assert [name for name, secret in credentials.items() if secret in log_text] == []


def test_operator_grants_entitlement(client, credentials, environment, directory):
    run_cli(
        environment,
        directory,
        "grant-entitlement",
        credentials["email"].upper(),
        "--expires-at",
        "2100-06-30T00:00:00Z",
    )

    entitlement = client.get("/entitlement").json()
    assert (entitlement["status"], entitlement["expiresAt"]) == ("active", "2100-06-30T00:00:00.000Z")


def test_grant_to_unknown_address_fails_with_message(environment, directory):
    result = run_cli(
        environment,
        directory,
        "grant-entitlement",
        "nobody@example.com",
        "--expires-at",
        "2100-06-30T00:00:00Z",
    )

    assert result.returncode == 1
    assert result.stderr.startswith("No account has the address nobody@example.com.")
