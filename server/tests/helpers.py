import json
import re
from uuid import uuid4

import httpx


def create_client(app, token=None):
    headers = {"Authorization": f"Bearer {token}"} if token else {}
    return httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://localhost", headers=headers)


def get_error(response):
    return response.status_code, response.json()["code"]


def get_text_part(message):
    return message.get_body(["plain"]).get_content()


def read_sign_in_code(message):
    return re.search(r"code=(\d+)", get_text_part(message))[1]


def create_receipt(**fields):
    """The fake store's receipt for the start of a trial, on 1 March 2027."""
    return {
        "transactionId": str(uuid4()),
        "productId": "monthly",
        "purchasedAt": "2027-03-01T12:00:00.000Z",
        "expiresAt": "2027-03-08T12:00:00.000Z",
        "renews": True,
        "isTrial": True,
    } | fields


def create_pass_receipt(**fields):
    """The fake store's receipt for a 3-month pass, bought on 1 March 2027."""
    terms = {
        "productId": "pass_3",
        "expiresAt": "2027-06-01T12:00:00.000Z",
        "renews": False,
        "isTrial": False,
    }
    return create_receipt(**(terms | fields))


async def post_receipt(trainee, receipt):
    return await trainee.client.post("/entitlement/receipts", json={"receipt": json.dumps(receipt)})
