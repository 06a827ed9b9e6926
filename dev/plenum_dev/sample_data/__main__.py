from dataclasses import asdict

from sqlalchemy import exists, select

from plenum.app import create_app
from plenum.extensions import db
from plenum.models import Organisation, User
from plenum.plan_templates.service import add_starter_templates
from plenum.plan_templates.starters import STARTERS_BY_SLUG
from plenum.team.schemas import NewOrganisation, NewTeamMember
from plenum.team.service import create_organisation, insert_member
from plenum.transactions import commit_transaction
from plenum_dev.sample_data.descriptions import AUTHOR, TECHNICIANS
from plenum_dev.sample_data.loader import ProjectLoader
from plenum_dev.sample_data.projects.air_balance import build_clinic, build_library, build_office
from plenum_dev.sample_data.projects.commissioning import build_school
from plenum_dev.sample_data.projects.energy_audit import build_warehouse
from plenum_dev.sample_data.projects.startup import build_central_plant

PROJECT_BUILDERS = [
    build_warehouse,
    build_library,
    build_school,
    build_clinic,
    build_central_plant,
    build_office,
]


def load_sample_data() -> None:
    organisation = create_organisation(
        NewOrganisation(
            name="Northline Air Balance", author_email=AUTHOR.email, author_name=AUTHOR.display_name
        )
    )
    author = db.session.scalars(select(User).where(User.email == AUTHOR.email)).one()
    technicians = {
        technician: insert_member(organisation.id, NewTeamMember(**asdict(technician)))
        for technician in TECHNICIANS
    }
    slugs = list(STARTERS_BY_SLUG)
    versions_by_slug = dict(zip(slugs, add_starter_templates(author, slugs), strict=True))
    for build_project in PROJECT_BUILDERS:
        sample = build_project()
        assignees = [technicians[assignee] for assignee in sample.assignees]
        ProjectLoader(sample, author, versions_by_slug).load(assignees)
    # One transaction, so that an interrupted load leaves the database empty.
    commit_transaction()


with create_app().app_context():
    if not db.session.scalar(select(exists(Organisation))):
        print("Loading the sample data")
        load_sample_data()
