import logging

import pytest
from sqlalchemy import text
from sqlalchemy.exc import DataError

from plenum.logs import RedactingFormatter


@pytest.fixture
def logged_database_error(session):
    reading = "451.25 CFM"
    with pytest.raises(DataError, match=reading) as raised:
        session.execute(text("SELECT CAST(:reading AS numeric)"), {"reading": reading})
    record = logging.makeLogRecord({"exc_info": (raised.type, raised.value, raised.tb)})
    return RedactingFormatter().format(record)


def test_logged_exception_omits_the_value_that_postgresql_quotes(logged_database_error):
    assert "451.25" not in logged_database_error


def test_logged_exception_keeps_its_frames(logged_database_error):
    assert "test_logs.py" in logged_database_error


def test_logged_exception_keeps_the_type_of_its_cause(logged_database_error):
    assert "psycopg.errors.InvalidTextRepresentation" in logged_database_error
