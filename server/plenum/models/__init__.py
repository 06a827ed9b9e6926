from plenum.models.accounts import Organisation, SignInCode, User, UserSession
from plenum.models.base import Base
from plenum.models.projects import (
    Assignment,
    EquipmentNode,
    NodeProgress,
    Project,
    ProjectDownload,
    ProjectTemplate,
)
from plenum.models.reports import Report, ReportFormat, ReportStatus
from plenum.models.responses import DeficiencyNumber, Photo, Response, ResponseRevision, SyncReceipt
from plenum.models.templates import Step, Template, TemplateVersion

__all__ = [
    "Assignment",
    "Base",
    "DeficiencyNumber",
    "EquipmentNode",
    "NodeProgress",
    "Organisation",
    "Photo",
    "Project",
    "ProjectDownload",
    "ProjectTemplate",
    "Report",
    "ReportFormat",
    "ReportStatus",
    "Response",
    "ResponseRevision",
    "SignInCode",
    "Step",
    "SyncReceipt",
    "Template",
    "TemplateVersion",
    "User",
    "UserSession",
]
