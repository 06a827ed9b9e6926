from uuid import UUID

from apiflask import APIBlueprint

from plenum.auth.access import AUTHOR_ONLY, get_current_user, token_auth
from plenum.plan_templates import project_versions, service
from plenum.plan_templates.request_schemas import (
    ProjectUpdateRequest,
    StarterTemplateRequest,
    TemplateDefinition,
    TemplateVersionRequest,
)
from plenum.plan_templates.schemas import (
    OutdatedProjectList,
    ProjectTemplateList,
    StarterTemplateList,
    StarterTemplateReply,
    TemplateCatalogue,
    TemplateList,
    TemplateReply,
)
from plenum.plan_templates.starters import STARTERS_BY_SLUG

blueprint = APIBlueprint("plan_templates", __name__, tag="Templates")


@blueprint.get("/templates")
@blueprint.auth_required(token_auth, roles=AUTHOR_ONLY)
@blueprint.output(TemplateCatalogue)
def list_templates() -> TemplateCatalogue:
    """List the organisation's templates with their latest versions, archived ones included."""
    return service.get_catalogue(get_current_user())


@blueprint.post("/templates")
@blueprint.auth_required(token_auth, roles=AUTHOR_ONLY)
@blueprint.input(TemplateDefinition)
@blueprint.output(TemplateReply, status_code=201)
def create_template(json_data: TemplateDefinition) -> TemplateReply:
    """Create a template with version 1."""
    return service.build_template_reply(service.create_template(get_current_user(), json_data))


@blueprint.post("/templates/<uuid:template_id>/versions")
@blueprint.auth_required(token_auth, roles=AUTHOR_ONLY)
@blueprint.input(TemplateVersionRequest)
@blueprint.output(TemplateReply, status_code=201)
def save_template_version(template_id: UUID, json_data: TemplateVersionRequest) -> TemplateReply:
    """Save the next version, unless another author saved one first. No project changes."""
    version = service.save_version(get_current_user(), template_id, json_data)
    return service.build_template_reply(version)


@blueprint.post("/templates/<uuid:template_id>/duplicate")
@blueprint.auth_required(token_auth, roles=AUTHOR_ONLY)
@blueprint.output(TemplateReply, status_code=201)
def duplicate_template(template_id: UUID) -> TemplateReply:
    """Copy the latest version into a new template."""
    return service.build_template_reply(service.duplicate_template(get_current_user(), template_id))


@blueprint.post("/templates/<uuid:template_id>/archive")
@blueprint.auth_required(token_auth, roles=AUTHOR_ONLY)
@blueprint.output(TemplateReply)
def archive_template(template_id: UUID) -> TemplateReply:
    """Archive a template. Projects that use it keep working."""
    version = service.set_archived(get_current_user(), template_id, archived=True)
    return service.build_template_reply(version)


@blueprint.post("/templates/<uuid:template_id>/restore")
@blueprint.auth_required(token_auth, roles=AUTHOR_ONLY)
@blueprint.output(TemplateReply)
def restore_template(template_id: UUID) -> TemplateReply:
    """Restore an archived template."""
    version = service.set_archived(get_current_user(), template_id, archived=False)
    return service.build_template_reply(version)


@blueprint.get("/templates/<uuid:template_id>/outdated-projects")
@blueprint.auth_required(token_auth, roles=AUTHOR_ONLY)
@blueprint.output(OutdatedProjectList)
def list_outdated_projects(template_id: UUID) -> OutdatedProjectList:
    """List the open projects that use an older version of a template."""
    projects = project_versions.list_outdated_projects(get_current_user(), template_id)
    return OutdatedProjectList(projects=projects)


@blueprint.post("/templates/<uuid:template_id>/project-updates")
@blueprint.auth_required(token_auth, roles=AUTHOR_ONLY)
@blueprint.input(ProjectUpdateRequest)
@blueprint.output({}, status_code=204)
def update_projects(template_id: UUID, json_data: ProjectUpdateRequest) -> str:
    """Move projects to the latest version of a template, all or nothing."""
    project_versions.update_projects(get_current_user(), template_id, json_data)
    return ""


@blueprint.get("/projects/<uuid:project_id>/templates")
@blueprint.auth_required(token_auth, roles=AUTHOR_ONLY)
@blueprint.output(ProjectTemplateList)
def list_project_templates(project_id: UUID) -> ProjectTemplateList:
    """List a project's templates, each with its current and its latest version."""
    templates = project_versions.list_project_templates(get_current_user(), project_id)
    return ProjectTemplateList(templates=templates)


@blueprint.get("/starter-templates")
@blueprint.auth_required(token_auth, roles=AUTHOR_ONLY)
@blueprint.output(StarterTemplateList)
def list_starter_templates() -> StarterTemplateList:
    """List the starter templates."""
    starters = map(StarterTemplateReply.model_validate, STARTERS_BY_SLUG.values())
    return StarterTemplateList(starters=list(starters))


@blueprint.post("/starter-templates")
@blueprint.auth_required(token_auth, roles=AUTHOR_ONLY)
@blueprint.input(StarterTemplateRequest)
@blueprint.output(TemplateList, status_code=201)
def add_starter_templates(json_data: StarterTemplateRequest) -> TemplateList:
    """Copy starter templates into the organisation."""
    versions = service.add_starter_templates(get_current_user(), json_data.slugs)
    return TemplateList(templates=[service.build_template_reply(version) for version in versions])
