from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ForeignKey, Text, UniqueConstraint, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from plenum.domain.enums import (
    CalculationOperation,
    DesignSource,
    StepInput,
    ToleranceKind,
    WorkType,
)
from plenum.models.base import Base, CreationTime, UuidPrimaryKey


class Template(Base):
    __tablename__ = "templates"

    id: Mapped[UuidPrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"), index=True)
    name: Mapped[str]
    work_type: Mapped[WorkType]
    archived: Mapped[bool] = mapped_column(default=False)


class TemplateVersion(Base):
    """Immutable once saved."""

    __tablename__ = "template_versions"
    __table_args__ = (UniqueConstraint("template_id", "number"),)

    id: Mapped[UuidPrimaryKey]
    template_id: Mapped[UUID] = mapped_column(ForeignKey("templates.id"))
    number: Mapped[int]
    created_at: Mapped[CreationTime]

    template: Mapped[Template] = relationship(lazy="joined", innerjoin=True)
    steps: Mapped[list["Step"]] = relationship(order_by="Step.sort", lazy="selectin")

    @property
    def template_name(self) -> str:
        return self.template.name


class Calculation(NamedTuple):
    operation: CalculationOperation
    input_keys: list[UUID]
    factor: Decimal


class Step(Base):
    __tablename__ = "steps"
    __table_args__ = (UniqueConstraint("version_id", "step_key"),)

    id: Mapped[UuidPrimaryKey]
    version_id: Mapped[UUID] = mapped_column(ForeignKey("template_versions.id"))
    # Stable across versions until input or unit changes. Responses and design values use it.
    step_key: Mapped[UUID]
    sort: Mapped[int]
    label: Mapped[str]
    input: Mapped[StepInput]
    unit: Mapped[str] = mapped_column(default="")
    design_source: Mapped[DesignSource] = mapped_column(default=DesignSource.NONE)
    design_fixed: Mapped[Decimal | None]
    tolerance_kind: Mapped[ToleranceKind] = mapped_column(default=ToleranceKind.PERCENT)
    tolerance_pct: Mapped[Decimal | None]
    tolerance_lower_pct: Mapped[Decimal | None]
    tolerance_upper_pct: Mapped[Decimal | None]
    tolerance_absolute: Mapped[Decimal | None]
    required: Mapped[bool] = mapped_column(default=False)
    choices: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    records_initial: Mapped[bool] = mapped_column(default=False)
    calculation_operation: Mapped[CalculationOperation | None]
    calculation_input_keys: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    calculation_factor: Mapped[Decimal | None]

    @property
    def calculation(self) -> Calculation | None:
        if self.calculation_operation is None or self.calculation_factor is None:
            return None
        return Calculation(
            self.calculation_operation, self.calculation_input_keys, self.calculation_factor
        )
