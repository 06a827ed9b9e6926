from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from plenum.domain.enums import NodeKind, ProjectStatus, WorkType
from plenum.models.base import Base, CreationTime, UuidPrimaryKey
from plenum.models.templates import TemplateVersion


class Project(Base):
    __tablename__ = "projects"

    id: Mapped[UuidPrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"), index=True)
    name: Mapped[str]
    site: Mapped[str]
    work_type: Mapped[WorkType]
    status: Mapped[ProjectStatus] = mapped_column(default=ProjectStatus.DRAFT)
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # At least as late as every changed_at in the project. Only allocate_timestamps advances it.
    updated_at: Mapped[CreationTime]
    # Incremented by each write of responses, nodes or template versions.
    version: Mapped[int] = mapped_column(default=1)
    # Incremented by Return and Reopen, so that a Submit from an earlier round is refused.
    review_round: Mapped[int] = mapped_column(default=0)
    return_comment: Mapped[str] = mapped_column(default="")


class Assignment(Base):
    __tablename__ = "assignments"

    project_id: Mapped[UUID] = mapped_column(ForeignKey("projects.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    assigned_at: Mapped[CreationTime]


class ProjectDownload(Base):
    """Lets a device deliver its unsynced responses after its user is unassigned."""

    __tablename__ = "project_downloads"

    project_id: Mapped[UUID] = mapped_column(ForeignKey("projects.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    device_id: Mapped[UUID] = mapped_column(primary_key=True)


class ProjectTemplate(Base):
    """The one version of a template that every node of the project uses. Never deleted."""

    __tablename__ = "project_templates"

    project_id: Mapped[UUID] = mapped_column(ForeignKey("projects.id"), primary_key=True)
    template_id: Mapped[UUID] = mapped_column(
        ForeignKey("templates.id"), primary_key=True, index=True
    )
    template_version_id: Mapped[UUID] = mapped_column(ForeignKey("template_versions.id"))
    changed_at: Mapped[datetime]

    template_version: Mapped[TemplateVersion] = relationship()


class EquipmentNode(Base):
    __tablename__ = "equipment_nodes"
    __table_args__ = (Index(None, "project_id", "changed_at"),)

    id: Mapped[UuidPrimaryKey]
    project_id: Mapped[UUID] = mapped_column(ForeignKey("projects.id"))
    parent_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("equipment_nodes.id", deferrable=True, initially="DEFERRED")
    )
    kind: Mapped[NodeKind]
    name: Mapped[str]
    tag: Mapped[str]
    sort: Mapped[int] = mapped_column(BigInteger)
    template_id: Mapped[UUID | None] = mapped_column(ForeignKey("templates.id"))
    # Maps step_key text to a number. At most 15 significant digits, so a float is exact.
    design_values: Mapped[dict[str, float]] = mapped_column(JSONB, default=dict)
    # True only on the node that was deleted; its descendants are deleted implicitly.
    deleted: Mapped[bool] = mapped_column(default=False)
    server_rev: Mapped[int] = mapped_column(default=1)
    changed_at: Mapped[datetime]


class NodeProgress(Base):
    """Counts of a node with a template, recomputed in the transaction that changes them."""

    __tablename__ = "node_progress"

    node_id: Mapped[UUID] = mapped_column(ForeignKey("equipment_nodes.id"), primary_key=True)
    project_id: Mapped[UUID] = mapped_column(index=True)
    step_count: Mapped[int]
    answered_count: Mapped[int]
    na_count: Mapped[int]
    passed_count: Mapped[int]
    flagged_count: Mapped[int]
    missing_required_count: Mapped[int]
    open_deficiency_count: Mapped[int]
    is_complete: Mapped[bool]
