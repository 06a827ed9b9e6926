"""SQL that writes revisions to response_revisions and responses, parsing their JSON once."""

from collections.abc import Collection, Mapping

from pydantic_core import to_json
from sqlalchemy import text

from plenum.extensions import db
from plenum.models import ResponseRevision

REVISION_COLUMNS = [
    column.name for column in ResponseRevision.__table__.columns if column.name != "response_id"
]
COLUMN_LIST = ", ".join(REVISION_COLUMNS)
ASSIGNMENTS = ", ".join(f"{name} = excluded.{name}" for name in [*REVISION_COLUMNS, "changed_at"])

WRITE_REVISIONS_QUERY = text(f"""
    WITH
        revisions AS (
            SELECT * FROM json_populate_recordset(
                json_populate_record(NULL::responses, :shared_columns), :rows
            )
        ),
        history AS (
            INSERT INTO response_revisions (response_id, {COLUMN_LIST})
            SELECT id, {COLUMN_LIST} FROM revisions
        )
    INSERT INTO responses
    SELECT DISTINCT ON (id) * FROM revisions ORDER BY id, server_rev DESC
    ON CONFLICT (id) DO UPDATE SET {ASSIGNMENTS}
""")


def write_revisions(rows: Collection[object], shared_columns: Mapping[str, object]) -> None:
    """Keep every row as a revision, and the latest row of each id as its response.

    A row has the columns of responses, except those in shared_columns.
    """
    parameters = {
        "rows": to_json(rows).decode(),
        "shared_columns": to_json(shared_columns).decode(),
    }
    db.session.execute(WRITE_REVISIONS_QUERY, parameters)
