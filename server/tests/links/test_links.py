import pytest

from aplomb.app import create_app
from tests.helpers import create_client

ASSOCIATION_PATHS = ["/.well-known/apple-app-site-association", "/.well-known/assetlinks.json"]


@pytest.fixture
def configured_client(settings, context):
    store_settings = {
        "apple_team_id": "TEAM",
        "apple_bundle_id": "app.aplomb",
        "android_package_name": "app.aplomb",
        "android_certificate_sha256": "AA:BB, CC:DD",
    }
    return create_client(create_app(settings.model_copy(update=store_settings), context.services))


@pytest.mark.parametrize("screen", ["sign-in", "home", "check-in", "paywall"])
async def test_open_page_links_to_screen_in_app(client, screen):
    response = await client.get(f"/open/{screen}")

    assert f'href="aplomb://open/{screen}"' in response.text


async def test_open_page_follows_browser_language(client):
    response = await client.get("/open/home", headers={"Accept-Language": "fr-CA,fr;q=0.9,en;q=0.8"})

    assert "Ouvrir Aplomb" in response.text


async def test_unknown_screen_shows_not_found_page(client):
    response = await client.get("/open/unknown")

    assert response.status_code == 404
    assert "Page not found" in response.text


@pytest.mark.parametrize("path", ASSOCIATION_PATHS)
async def test_association_file_is_404_without_its_settings(client, path):
    assert (await client.get(path)).status_code == 404


async def test_apple_association_claims_open_links(configured_client):
    response = await configured_client.get("/.well-known/apple-app-site-association")

    assert response.json()["applinks"]["details"] == [
        {"appIDs": ["TEAM.app.aplomb"], "components": [{"/": "/open/*"}]}
    ]


async def test_android_association_lists_every_certificate(configured_client):
    [statement] = (await configured_client.get("/.well-known/assetlinks.json")).json()

    assert statement["target"]["sha256_cert_fingerprints"] == ["AA:BB", "CC:DD"]
