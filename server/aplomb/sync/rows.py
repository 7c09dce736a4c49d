from uuid import UUID

from aplomb.schemas import ApiModel, Timestamp


class SyncedRow(ApiModel):
    """A subclass must be at least as strict as its table's constraints, so that a bad row fails alone."""

    id: UUID
    updated_at: Timestamp
    deleted_at: Timestamp | None = None
