from typing import Self
from uuid import UUID

from pydantic import Field

from plenum.domain.enums import Role
from plenum.models import User
from plenum.schemas import EmailAddress, Schema


class Account(Schema):
    id: UUID
    email: str
    display_name: str
    role: Role
    org_id: UUID
    org_name: str

    @classmethod
    def from_user(cls, user: User) -> Self:
        return cls(
            id=user.id,
            email=user.email,
            display_name=user.display_name,
            role=user.role,
            org_id=user.org_id,
            org_name=user.organisation.name,
        )


class SignInCodeRequest(Schema):
    email: EmailAddress


class SignInCodeReceipt(Schema):
    expires_in_seconds: int


class SignInAttempt(Schema):
    email: EmailAddress
    code: str = Field(pattern=r"^[0-9]{6}$")


class SignInResult(Schema):
    token: str
    account: Account
