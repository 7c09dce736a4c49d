import httpx
from fastapi import APIRouter
from pydantic import AnyUrl
from sqlalchemy import text

from aplomb.app import create_app
from aplomb.dependencies import Session
from aplomb_dev.processes import find_free_port
from tests.helpers import create_client, get_error


async def test_validation_error_names_field(client):
    response = await client.post("/auth/link", json={"email": "lea@example.com", "locale": "de"})

    assert response.status_code == 422
    assert response.json() == {
        "code": "validation_failed",
        "message": "locale: Input should be 'en' or 'fr'",
        "field": "locale",
    }


async def test_unknown_method_has_code(client):
    assert get_error(await client.put("/health")) == (405, "method_not_allowed")


async def test_health_is_200_when_database_answers(client):
    assert (await client.get("/health")).status_code == 200


async def test_health_is_503_when_database_is_unreachable(settings, context):
    database_url = AnyUrl(f"postgresql://postgres@127.0.0.1:{find_free_port()}/aplomb")
    app = create_app(settings.model_copy(update={"database_url": database_url}), context.services)

    assert get_error(await create_client(app).get("/health")) == (503, "service_unavailable")


async def test_failed_commit_is_not_acknowledged(settings, context):
    router = APIRouter()

    @router.post("/violate-deferred-constraint")
    async def violate_deferred_constraint(session: Session):
        await session.execute(text("CREATE TEMP TABLE numbers (n int UNIQUE DEFERRABLE INITIALLY DEFERRED)"))
        await session.execute(text("INSERT INTO numbers VALUES (1), (1)"))

    app = create_app(settings, context.services)
    app.include_router(router)
    client = httpx.AsyncClient(transport=httpx.ASGITransport(app, raise_app_exceptions=False))

    response = await client.post("http://localhost/violate-deferred-constraint")
    await app.state.engine.dispose()

    assert get_error(response) == (500, "internal_error")
