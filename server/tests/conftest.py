import os
from uuid import uuid4

import pytest
from flask_migrate import upgrade
from sqlalchemy import create_engine, make_url, text

from plenum.app import create_app
from plenum.domain.enums import Role
from plenum.extensions import db
from plenum.settings import Settings
from tests.support.factories import create_organisation, create_user
from tests.support.review import ReviewedProject

ADMIN_DATABASE_URL = make_url(
    os.environ.get("PLENUM_TEST_DATABASE_URL", "postgresql:///postgres")
).set(drivername="postgresql+psycopg")
REDIS_URL = os.environ.get("PLENUM_TEST_REDIS_URL", "redis://localhost:6379/0")


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    """Settings of a new database, dropped when the run ends."""
    database_name = f"plenum_test_{uuid4().hex}"
    admin_engine = create_engine(ADMIN_DATABASE_URL, isolation_level="AUTOCOMMIT")
    with admin_engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {database_name}"))
        yield Settings(
            secret_key=uuid4().hex,
            database_url=ADMIN_DATABASE_URL.set(database=database_name).render_as_string(False),
            redis_url=REDIS_URL,
            redis_key_prefix=database_name,
            storage_directory=tmp_path_factory.mktemp("storage"),
            smtp_host="localhost",
            mail_sender="plenum@example.com",
        )
        connection.execute(text(f"DROP DATABASE {database_name} WITH (FORCE)"))


@pytest.fixture(scope="session")
def app(settings):
    app = create_app(settings)
    app.extensions["mail"].suppress = True
    app.extensions["celery"].conf.task_always_eager = True
    with app.app_context():
        upgrade()
    return app


@pytest.fixture
def session(app):
    """The test's own database session. Each test isolates its data in a new organisation."""
    with app.app_context():
        yield db.session


@pytest.fixture
def organisation(session):
    return create_organisation()


@pytest.fixture
def author(organisation):
    return create_user(organisation, role=Role.AUTHOR, display_name="Dana Author")


@pytest.fixture
def technician(organisation):
    return create_user(organisation, role=Role.TECHNICIAN, display_name="Sam Technician")


@pytest.fixture
def reviewed(author, technician):
    return ReviewedProject.create(author, technician)
