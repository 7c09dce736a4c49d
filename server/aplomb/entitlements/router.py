from fastapi import APIRouter

from aplomb.auth.dependencies import CurrentUser
from aplomb.auth.errors import UnauthorizedError
from aplomb.dependencies import Context, Session
from aplomb.entitlements.dependencies import CurrentEntitlement
from aplomb.entitlements.errors import InvalidReceiptError, ReceiptAlreadyUsedError, TrialAlreadyUsedError
from aplomb.entitlements.products import PRODUCTS
from aplomb.entitlements.schemas import Entitlement, Product, ReceiptRequest
from aplomb.entitlements.service import load_entitlement, record_receipt
from aplomb.errors import describe_errors

router = APIRouter(tags=["entitlements"])


@router.get("/products")
async def list_products() -> list[Product]:
    return list(PRODUCTS)


@router.get("/entitlement", responses=describe_errors(UnauthorizedError))
async def get_entitlement(entitlement: CurrentEntitlement) -> Entitlement:
    return entitlement


@router.post(
    "/entitlement/receipts",
    responses=describe_errors(
        UnauthorizedError, InvalidReceiptError, ReceiptAlreadyUsedError, TrialAlreadyUsedError
    ),
)
async def submit_receipt(
    body: ReceiptRequest, user: CurrentUser, session: Session, context: Context
) -> Entitlement:
    receipt = await context.services.receipt_verifier.verify(body.receipt)
    await record_receipt(session, user.id, receipt)
    return await load_entitlement(session, user.id)
