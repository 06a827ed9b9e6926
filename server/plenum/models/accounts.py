from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from plenum.domain.enums import Role
from plenum.models.base import Base, CreationTime, UuidPrimaryKey


class Organisation(Base):
    __tablename__ = "organisations"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    created_at: Mapped[CreationTime]
    # Incremented by each template change, so that devices refetch templates only when needed.
    templates_revision: Mapped[int] = mapped_column(default=0)


class User(Base):
    __tablename__ = "users"

    id: Mapped[UuidPrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"), index=True)
    # Trimmed and lower-case.
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    role: Mapped[Role]
    active: Mapped[bool] = mapped_column(default=True)

    organisation: Mapped[Organisation] = relationship()


class SignInCode(Base):
    __tablename__ = "sign_in_codes"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
    attempt_count: Mapped[int] = mapped_column(default=0)


class UserSession(Base):
    __tablename__ = "user_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship()
