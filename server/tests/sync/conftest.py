import pytest

from plenum.projects.progress import refresh_node_progress
from tests.support.factories import (
    build_step,
    create_node,
    create_project,
    create_template_version,
    create_user,
)
from tests.support.sync import SyncClient


@pytest.fixture
def step():
    return build_step()


@pytest.fixture
def version(organisation, step):
    return create_template_version(organisation, [step])


@pytest.fixture
def colleague(organisation):
    return create_user(organisation, display_name="Riley Colleague")


@pytest.fixture
def project(author, technician, colleague):
    return create_project(author, assignees=[technician, colleague])


@pytest.fixture
def system(project):
    return create_node(project)


@pytest.fixture
def node(session, project, system, version):
    node = create_node(project, system, version)
    refresh_node_progress(project)
    session.commit()
    return node


@pytest.fixture
def device(technician):
    return SyncClient(technician)


@pytest.fixture
def author_device(author):
    return SyncClient(author)
