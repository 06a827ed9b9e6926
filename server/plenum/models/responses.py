from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from plenum.domain.enums import DeficiencyStatus, EntryMethod
from plenum.models.base import Base, CreationTime


class RevisionColumns:
    """The columns that a response and each of its revisions share."""

    # The step, in the template version that the value answered.
    step_id: Mapped[UUID]
    value_num: Mapped[Decimal | None]
    value_text: Mapped[str | None]
    initial_num: Mapped[Decimal | None]
    na: Mapped[bool] = mapped_column(default=False)
    na_reason: Mapped[str] = mapped_column(default="")
    note: Mapped[str] = mapped_column(default="")
    photo_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    deficiency_status: Mapped[DeficiencyStatus | None]
    deficiency_description: Mapped[str] = mapped_column(default="")
    entry_method: Mapped[EntryMethod] = mapped_column(default=EntryMethod.TYPED)
    entered_by: Mapped[UUID]
    # The device's clock: shown to users, never used for ordering.
    entered_at: Mapped[datetime]
    received_at: Mapped[CreationTime]
    arrived_after_submit: Mapped[bool] = mapped_column(default=False)
    arrived_after_unassignment: Mapped[bool] = mapped_column(default=False)


class Response(RevisionColumns, Base):
    """The latest revision of the answer to one step of one node."""

    __tablename__ = "responses"
    __table_args__ = (
        UniqueConstraint("node_id", "step_key"),
        Index(None, "project_id", "changed_at"),
    )

    # UUIDv5 of node_id and step_key, so two devices that answer the same step conflict.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    project_id: Mapped[UUID]
    node_id: Mapped[UUID] = mapped_column(ForeignKey("equipment_nodes.id"))
    step_key: Mapped[UUID]
    server_rev: Mapped[int]
    changed_at: Mapped[datetime]


class ResponseRevision(RevisionColumns, Base):
    """Every revision of a response, the latest included. Never updated or deleted."""

    __tablename__ = "response_revisions"

    response_id: Mapped[UUID] = mapped_column(primary_key=True)
    server_rev: Mapped[int] = mapped_column(primary_key=True)


class DeficiencyNumber(Base):
    """Kept outside the revisions, so that a number is never changed or reused."""

    __tablename__ = "deficiency_numbers"
    __table_args__ = (UniqueConstraint("project_id", "number"),)

    response_id: Mapped[UUID] = mapped_column(ForeignKey("responses.id"), primary_key=True)
    project_id: Mapped[UUID] = mapped_column(ForeignKey("projects.id"))
    number: Mapped[int]


class Photo(Base):
    """Created when a revision first refers to the photo; its file arrives later."""

    __tablename__ = "photos"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    project_id: Mapped[UUID] = mapped_column(ForeignKey("projects.id"))
    response_id: Mapped[UUID] = mapped_column(ForeignKey("responses.id"))
    # Path of the file, relative to the storage directory.
    remote_key: Mapped[str | None]
    uploaded: Mapped[bool] = mapped_column(default=False)


class SyncReceipt(Base):
    """Records an applied SyncItem, so that a replay returns the first result."""

    __tablename__ = "sync_receipts"

    # item_id leads the key, so that no plan reads all the receipts of a user.
    item_id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    server_rev: Mapped[int | None]
