"""A fully used account, and one valid request for every route."""

import json
from dataclasses import dataclass, field
from io import BytesIO
from typing import Any
from uuid import uuid4
from zipfile import ZipFile

from PIL import Image

from aplomb.sync.tables import SYNCED_TABLES
from tests.helpers import create_pass_receipt
from tests.photos.uploads import upload_photo
from tests.plans.requests import create_request, post_plan
from tests.projections.requests import DEFAULT_REQUEST, create_projection
from tests.rows import create_change, sync_changes


@dataclass(frozen=True)
class Resources:
    plan_id: str = field(default_factory=lambda: str(uuid4()))
    photo_id: str = field(default_factory=lambda: str(uuid4()))
    row_id: str = field(default_factory=lambda: str(uuid4()))


@dataclass(frozen=True)
class Example:
    method: str
    path: str
    body: Any = None
    form: dict[str, str] | None = None

    async def send(self, client):
        if self.form is not None:
            return await client.post(self.path, data=self.form, files={"file": ("photo.jpg", create_jpeg())})
        # Unlike httpx's encoder, this one lets NaN and lone surrogates through.
        content = None if self.body is None else json.dumps(self.body)
        return await client.request(
            self.method, self.path, content=content, headers={"Content-Type": "application/json"}
        )


def create_jpeg():
    output = BytesIO()
    Image.new("RGB", (96, 128), "gray").save(output, "JPEG")
    return output.getvalue()


async def populate_account(trainee):
    """Give an entitled trainee one resource of every kind."""
    resources = Resources()
    await post_plan(trainee, id=resources.plan_id)
    await upload_photo(trainee, create_jpeg(), id=resources.photo_id, kind="checkin")
    await create_projection(trainee, photoId=resources.photo_id)
    await sync_changes(trainee, [create_change(table, id=resources.row_id) for table in SYNCED_TABLES])
    return resources


def create_examples(resources):
    """Return the requests by OpenAPI operation id. Those with an id refer to `resources`."""
    email = f"{uuid4().hex}@example.com"
    apple_request = {"identityToken": "a.b.c", "nonce": "nonce", "authorizationCode": "code", "locale": "en"}
    photo_form = {"id": resources.photo_id, "kind": "checkin", "takenAt": "2027-01-06T10:00:00.000Z"}
    sync_request = {"cursor": 0, "changes": [create_change("checkIns", id=resources.row_id)]}
    return {
        "checkHealth": Example("GET", "/health"),
        "requestSignInLink": Example("POST", "/auth/link", {"email": email, "locale": "en"}),
        "verifySignInCode": Example("POST", "/auth/verify", {"email": email, "code": "123456"}),
        "signInWithApple": Example("POST", "/auth/apple", apple_request),
        "signOut": Example("POST", "/auth/logout"),
        "getAccount": Example("GET", "/account"),
        "deleteAccount": Example("DELETE", "/account"),
        "exportAccount": Example("GET", "/account/export"),
        "syncRows": Example("POST", "/sync", sync_request),
        "listProducts": Example("GET", "/products"),
        "getEntitlement": Example("GET", "/entitlement"),
        "submitReceipt": Example(
            "POST", "/entitlement/receipts", {"receipt": json.dumps(create_pass_receipt())}
        ),
        "createPlan": Example("POST", "/plans", create_request(id=resources.plan_id, maxPushUps=10)),
        "listPlans": Example("GET", "/plans"),
        "listPlanRevisions": Example("GET", "/plans/revisions"),
        "getActivePlan": Example("GET", "/plans/active"),
        "getPlan": Example("GET", f"/plans/{resources.plan_id}"),
        "uploadPhoto": Example("POST", "/photos", form=photo_form),
        "listPhotos": Example("GET", "/photos"),
        "downloadPhoto": Example("GET", f"/photos/{resources.photo_id}"),
        "deletePhoto": Example("DELETE", f"/photos/{resources.photo_id}"),
        "deletePhotos": Example("DELETE", "/photos"),
        "createProjection": Example(
            "POST", "/projection", DEFAULT_REQUEST | {"photoId": resources.photo_id, "waistCm": 90}
        ),
        "listProjections": Example("GET", "/projections"),
    }


async def download_export(trainee):
    """Return the archive's files by name."""
    response = await trainee.client.get("/account/export")
    with ZipFile(BytesIO(response.content)) as archive:
        return {name: archive.read(name) for name in archive.namelist()}
