from uuid import UUID

from plenum.domain.enums import Role
from plenum.schemas import EmailAddress, NameText, Schema


class TeamMember(Schema):
    id: UUID
    email: str
    display_name: str
    role: Role
    active: bool


class TeamMemberList(Schema):
    members: list[TeamMember]


class NewTeamMember(Schema):
    email: EmailAddress
    display_name: NameText
    role: Role


class TeamMemberPatch(Schema):
    """An omitted or null field keeps its value."""

    display_name: NameText | None = None
    role: Role | None = None
    active: bool | None = None


class NewOrganisation(Schema):
    name: NameText
    author_email: EmailAddress
    author_name: NameText
