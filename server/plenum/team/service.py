from collections.abc import Sequence
from functools import partial
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.dialects.postgresql import insert

from plenum.auth.sessions import end_user_sessions
from plenum.domain.enums import Role
from plenum.errors import ApiError, ErrorCode, create_not_found_error
from plenum.extensions import db
from plenum.models import Organisation, User
from plenum.team.schemas import NewOrganisation, NewTeamMember, TeamMemberPatch
from plenum.team.tasks import send_invitation
from plenum.transactions import run_after_commit


def create_organisation(details: NewOrganisation) -> Organisation:
    organisation = Organisation(name=details.name)
    db.session.add(organisation)
    db.session.flush()
    first_author = NewTeamMember(
        email=details.author_email, display_name=details.author_name, role=Role.AUTHOR
    )
    insert_member(organisation.id, first_author)
    return organisation


def list_members(author: User) -> Sequence[User]:
    return db.session.scalars(
        select(User)
        .where(User.org_id == author.org_id)
        .order_by(func.lower(User.display_name), User.email)
    ).all()


def invite_member(author: User, details: NewTeamMember) -> User:
    member = insert_member(author.org_id, details)
    run_after_commit(partial(send_invitation.delay, str(member.id), str(author.id)))
    return member


def insert_member(org_id: UUID, details: NewTeamMember) -> User:
    member = db.session.scalar(
        insert(User)
        .values(org_id=org_id, **details.model_dump())
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User)
    )
    if member is None:
        raise ApiError(409, ErrorCode.EMAIL_IN_USE, "email already belongs to a user")
    return member


def update_member(author: User, member_id: UUID, patch: TeamMemberPatch) -> User:
    # Serialises team changes, so that two authors cannot remove each other at the same time.
    db.session.refresh(author.organisation, with_for_update={"key_share": True})
    member = db.session.get(User, member_id, populate_existing=True)
    if member is None or member.org_id != author.org_id:
        raise create_not_found_error("user", member_id)
    for field_name, value in patch.model_dump(exclude_none=True).items():
        setattr(member, field_name, value)
    if not has_active_author(author.org_id):
        raise ApiError(409, ErrorCode.LAST_AUTHOR, "the organisation must keep an active author")
    if not member.active:
        # Otherwise reactivation would revive the token on a lost phone.
        end_user_sessions(member)
    return member


def has_active_author(org_id: UUID) -> bool:
    db.session.flush()
    condition = exists().where(User.org_id == org_id, User.role == Role.AUTHOR, User.active)
    return db.session.execute(select(condition)).scalar_one()
