from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import select, update

from plenum.domain.limits import MAX_NAME_LENGTH
from plenum.errors import ApiError, ErrorCode, create_not_found_error
from plenum.extensions import db
from plenum.models import Organisation, Template, TemplateVersion, User
from plenum.plan_templates.request_schemas import (
    StepDefinition,
    TemplateDefinition,
    TemplateVersionRequest,
)
from plenum.plan_templates.schemas import TemplateCatalogue, TemplateReply, TemplateVersionReply
from plenum.plan_templates.starters import STARTERS_BY_SLUG
from plenum.plan_templates.versions import create_version, get_latest_version, list_latest_versions

COPY_SUFFIX = " (copy)"


def get_template(author: User, template_id: UUID) -> Template:
    query = select(Template).where(Template.id == template_id, Template.org_id == author.org_id)
    template = db.session.scalar(query)
    if template is None:
        raise create_not_found_error("template", template_id)
    return template


def get_unarchived_template(author: User, template_id: UUID) -> Template:
    template = get_template(author, template_id)
    if template.archived:
        raise ApiError(409, ErrorCode.TEMPLATE_ARCHIVED, f"template {template_id} is archived")
    return template


def build_template_reply(latest_version: TemplateVersion) -> TemplateReply:
    template = latest_version.template
    return TemplateReply(
        id=template.id,
        name=template.name,
        work_type=template.work_type,
        archived=template.archived,
        latest_version=TemplateVersionReply.model_validate(latest_version),
    )


def get_catalogue(author: User) -> TemplateCatalogue:
    # The revision is read first: if a write commits in between, the device fetches again.
    revision = str(author.organisation.templates_revision)
    versions = list_latest_versions(Template.org_id == author.org_id)
    templates = [build_template_reply(version) for version in versions]
    return TemplateCatalogue(templates_revision=revision, templates=templates)


def begin_template_write(author: User) -> None:
    """Advance templates_revision. Its row lock serialises the organisation's template writes."""
    db.session.execute(
        update(Organisation)
        .where(Organisation.id == author.org_id)
        .values(templates_revision=Organisation.templates_revision + 1)
    )


def create_template(author: User, definition: TemplateDefinition) -> TemplateVersion:
    begin_template_write(author)
    template = Template(
        id=uuid4(), org_id=author.org_id, name=definition.name, work_type=definition.work_type
    )
    return create_version(template, 1, definition.steps)


def save_version(
    author: User, template_id: UUID, request: TemplateVersionRequest
) -> TemplateVersion:
    begin_template_write(author)
    template = get_unarchived_template(author, template_id)
    latest_version = get_latest_version(template)
    if request.base_version_number != latest_version.number:
        raise create_conflict_error(latest_version)
    template.name = request.name
    template.work_type = request.work_type
    return create_version(template, latest_version.number + 1, request.steps)


def create_conflict_error(latest_version: TemplateVersion) -> ApiError:
    return ApiError(
        409,
        ErrorCode.TEMPLATE_VERSION_CONFLICT,
        f"the latest version of template {latest_version.template_id} is {latest_version.number}",
        {"latest_version_number": latest_version.number},
    )


def duplicate_template(author: User, template_id: UUID) -> TemplateVersion:
    template = get_template(author, template_id)
    definition = TemplateDefinition(
        name=template.name[: MAX_NAME_LENGTH - len(COPY_SUFFIX)] + COPY_SUFFIX,
        work_type=template.work_type,
        steps=[StepDefinition.model_validate(step) for step in get_latest_version(template).steps],
    )
    return create_template(author, definition)


def set_archived(author: User, template_id: UUID, *, archived: bool) -> TemplateVersion:
    begin_template_write(author)
    template = get_template(author, template_id)
    template.archived = archived
    return get_latest_version(template)


def add_starter_templates(author: User, slugs: Sequence[str]) -> list[TemplateVersion]:
    if unknown_slugs := set(slugs) - STARTERS_BY_SLUG.keys():
        message = f"starter template {min(unknown_slugs)!r} does not exist"
        raise ApiError(404, ErrorCode.NOT_FOUND, message)
    starters = [STARTERS_BY_SLUG[slug] for slug in dict.fromkeys(slugs)]
    return [
        create_template(author, TemplateDefinition.model_validate(starter)) for starter in starters
    ]
