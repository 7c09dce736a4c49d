from typing import Literal
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field

from aplomb.photos.measurement import PhotoStatus
from aplomb.schemas import ApiModel, Timestamp

PhotoKind = Literal["dayOne", "checkin"]


class PhotoUpload(ApiModel):
    file: UploadFile
    kind: PhotoKind
    id: UUID | None = None
    taken_at: Timestamp | None = None


class Photo(ApiModel):
    id: UUID
    user_id: UUID
    kind: PhotoKind
    taken_at: Timestamp
    status: PhotoStatus = Field(description="`none` for a check-in photo, which is never analyzed")
