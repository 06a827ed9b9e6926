from enum import StrEnum, auto
from uuid import UUID

from apiflask.fields import UploadFile

from plenum.schemas import Schema


class PhotoSize(StrEnum):
    FULL = auto()
    THUMBNAIL = auto()


class PhotoUpload(Schema):
    id: UUID
    device_id: UUID
    file: UploadFile


class PhotoReceipt(Schema):
    id: UUID


class PhotoQuery(Schema):
    size: PhotoSize = PhotoSize.FULL
