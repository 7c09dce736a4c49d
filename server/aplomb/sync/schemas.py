from functools import reduce
from operator import or_
from typing import TYPE_CHECKING, Annotated, Any, Literal

from pydantic import Field, create_model

from aplomb.schemas import ApiModel, ShortText
from aplomb.sync.rows import SyncedRow
from aplomb.sync.tables import SYNCED_TABLES

MAX_CHANGE_COUNT = 500
MAX_CURSOR = 2**53

RejectionCode = Literal["invalid_row", "unknown_table", "entitlement_required", "entitlement_expired"]


class Change(ApiModel):
    table: str
    row: SyncedRow


# One subclass per table, so that OpenAPI ties each table name to its row schema.
CHANGE_SCHEMAS = {
    name: create_model(
        f"{table.model.__name__}Change",
        __base__=Change,
        table=(Literal[name], ...),
        row=(table.row_schema, ...),
    )
    for name, table in SYNCED_TABLES.items()
}

if TYPE_CHECKING:
    TypedChange = Change
else:
    TypedChange = Annotated[reduce(or_, CHANGE_SCHEMAS.values()), Field(discriminator="table")]


class PushedChange(ApiModel):
    table: ShortText
    row: dict[str, Any] = Field(
        description="A row of `table`, as in the response. An invalid row is rejected alone."
    )


class SyncRequest(ApiModel):
    cursor: int = Field(ge=0, le=MAX_CURSOR, description="0 at first, then the cursor of the last response")
    changes: list[PushedChange] = Field(description=f"At most {MAX_CHANGE_COUNT}")


class RejectedRow(ApiModel):
    table: str
    id: str
    code: RejectionCode


class SyncResponse(ApiModel):
    cursor: int
    has_more: bool
    remaining_count: int = Field(description="An upper bound of the rows after this page, for progress bars")
    changes: list[TypedChange]
    rejected_rows: list[RejectedRow]
