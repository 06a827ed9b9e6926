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
    return service.get_catalogue(get_current_user())


@blueprint.post("/templates")
@blueprint.auth_required(token_auth, roles=AUTHOR_ONLY)
@blueprint.input(TemplateDefinition)
@blueprint.output(TemplateReply, status_code=201)
def create_template(json_data: TemplateDefinition) -> TemplateReply:
    return service.describe_template(service.create_template(get_current_user(), json_data))


@blueprint.post("/templates/<uuid:template_id>/versions")
@blueprint.auth_required(token_auth, roles=AUTHOR_ONLY)
@blueprint.input(TemplateVersionRequest)
@blueprint.output(TemplateReply, status_code=201)
def save_template_version(template_id: UUID, json_data: TemplateVersionRequest) -> TemplateReply:
    version = service.save_version(get_current_user(), template_id, json_data)
    return service.describe_template(version)


@blueprint.post("/templates/<uuid:template_id>/duplicate")
@blueprint.auth_required(token_auth, roles=AUTHOR_ONLY)
@blueprint.output(TemplateReply, status_code=201)
def duplicate_template(template_id: UUID) -> TemplateReply:
    return service.describe_template(service.duplicate_template(get_current_user(), template_id))


@blueprint.post("/templates/<uuid:template_id>/archive")
@blueprint.auth_required(token_auth, roles=AUTHOR_ONLY)
@blueprint.output(TemplateReply)
def archive_template(template_id: UUID) -> TemplateReply:
    version = service.set_archived(get_current_user(), template_id, archived=True)
    return service.describe_template(version)


@blueprint.post("/templates/<uuid:template_id>/restore")
@blueprint.auth_required(token_auth, roles=AUTHOR_ONLY)
@blueprint.output(TemplateReply)
def restore_template(template_id: UUID) -> TemplateReply:
    version = service.set_archived(get_current_user(), template_id, archived=False)
    return service.describe_template(version)


@blueprint.get("/templates/<uuid:template_id>/outdated-projects")
@blueprint.auth_required(token_auth, roles=AUTHOR_ONLY)
@blueprint.output(OutdatedProjectList)
def list_outdated_projects(template_id: UUID) -> OutdatedProjectList:
    projects = project_versions.list_outdated_projects(get_current_user(), template_id)
    return OutdatedProjectList(projects=projects)


@blueprint.post("/templates/<uuid:template_id>/project-updates")
@blueprint.auth_required(token_auth, roles=AUTHOR_ONLY)
@blueprint.input(ProjectUpdateRequest)
@blueprint.output({}, status_code=204)
def update_projects(template_id: UUID, json_data: ProjectUpdateRequest) -> str:
    project_versions.update_projects(get_current_user(), template_id, json_data)
    return ""


@blueprint.get("/projects/<uuid:project_id>/templates")
@blueprint.auth_required(token_auth, roles=AUTHOR_ONLY)
@blueprint.output(ProjectTemplateList)
def list_project_templates(project_id: UUID) -> ProjectTemplateList:
    templates = project_versions.list_project_templates(get_current_user(), project_id)
    return ProjectTemplateList(templates=templates)


@blueprint.get("/starter-templates")
@blueprint.auth_required(token_auth, roles=AUTHOR_ONLY)
@blueprint.output(StarterTemplateList)
def list_starter_templates() -> StarterTemplateList:
    starters = map(StarterTemplateReply.model_validate, STARTERS_BY_SLUG.values())
    return StarterTemplateList(starters=list(starters))


@blueprint.post("/starter-templates")
@blueprint.auth_required(token_auth, roles=AUTHOR_ONLY)
@blueprint.input(StarterTemplateRequest)
@blueprint.output(TemplateList, status_code=201)
def add_starter_templates(json_data: StarterTemplateRequest) -> TemplateList:
    versions = service.add_starter_templates(get_current_user(), json_data.slugs)
    return TemplateList(templates=[service.describe_template(version) for version in versions])
