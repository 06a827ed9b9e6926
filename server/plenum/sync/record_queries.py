"""SQL that serialises records in PostgreSQL, which is several times faster than the ORM.

The columns mirror NodeRecord and ResponseRecord, and a test checks pages against their schemas.
"""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import text

from plenum.extensions import db, get_settings
from plenum.sync.schemas import ResponseRecord

# Keeps a page of long notes small enough to arrive within the device's timeout.
MAX_PAGE_TEXT_BYTES = 2 * 1024 * 1024

IN_PAGE = "project_id = :project_id AND changed_at > :since AND changed_at <= :until"
AFTER_SINCE = "project_id = :project_id AND changed_at > :since"

# A field that has its default value is null here, and json_strip_nulls removes it.
SELECT_RESPONSE_RECORDS = """
    SELECT
        node_id, step_key, step_id, server_rev, entered_by,
        to_char(entered_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS entered_at,
        nullif(entry_method, 'typed') AS entry_method,
        value_num, value_text, initial_num,
        nullif(na, false) AS na,
        nullif(na_reason, '') AS na_reason,
        nullif(note, '') AS note,
        nullif(photo_ids, '{}') AS photo_ids,
        deficiency_status,
        nullif(deficiency_description, '') AS deficiency_description,
        CASE WHEN deficiency_status IS NOT NULL THEN
            (SELECT number FROM deficiency_numbers WHERE response_id = responses.id)
        END AS deficiency_number
    FROM responses
"""

PAGE_END_QUERY = text(f"""
    WITH changes AS (
        (
            SELECT changed_at, octet_length(name) + pg_column_size(design_values) AS text_bytes
            FROM equipment_nodes WHERE {AFTER_SINCE} ORDER BY changed_at LIMIT :max_count + 1
        )
        UNION ALL
        (
            SELECT changed_at, coalesce(octet_length(value_text), 0) + octet_length(note)
                + octet_length(na_reason) + octet_length(deficiency_description)
            FROM responses WHERE {AFTER_SINCE} ORDER BY changed_at LIMIT :max_count + 1
        )
    ), running_totals AS (
        SELECT
            lag(changed_at) OVER earlier AS previous_changed_at,
            row_number() OVER earlier AS record_count,
            sum(text_bytes) OVER earlier - text_bytes AS earlier_text_bytes
        FROM changes
        WINDOW earlier AS (ORDER BY changed_at ROWS UNBOUNDED PRECEDING)
    )
    SELECT min(previous_changed_at) FROM running_totals
    WHERE record_count > :max_count OR earlier_text_bytes >= :max_text_bytes
""")

PAGE_QUERY = text(f"""
    WITH
        node_records AS (
            SELECT
                id, parent_id, kind, name, tag, sort, template_id, design_values, deleted,
                server_rev
            FROM equipment_nodes WHERE {IN_PAGE} ORDER BY changed_at
        ),
        response_records AS ({SELECT_RESPONSE_RECORDS} WHERE {IN_PAGE} ORDER BY changed_at),
        user_names AS (
            SELECT id, display_name FROM users
            WHERE id IN (SELECT DISTINCT entered_by FROM response_records)
        )
    SELECT
        (SELECT coalesce(json_agg(user_names), '[]')::text FROM user_names) AS users,
        (SELECT coalesce(json_agg(node_records), '[]')::text FROM node_records) AS nodes,
        (
            SELECT json_strip_nulls(coalesce(json_agg(response_records), '[]'))::text
            FROM response_records
        ) AS responses
""")

RECORD_COUNT_QUERY = text(f"""
    SELECT
        (SELECT count(*) FROM equipment_nodes WHERE {AFTER_SINCE})
        + (SELECT count(*) FROM responses WHERE {AFTER_SINCE})
""")

RESPONSES_BY_ID_QUERY = text(f"""
    SELECT json_strip_nulls(json_agg(response_records))::text
    FROM ({SELECT_RESPONSE_RECORDS} WHERE id = ANY(:ids)) AS response_records
""")

RESPONSE_RECORDS_ADAPTER = TypeAdapter(list[ResponseRecord])


def find_page_end(project_id: UUID, since: datetime) -> datetime | None:
    """Return changed_at of the page's last record, or None if one page holds all the rest."""
    page_end: datetime | None = db.session.scalar(
        PAGE_END_QUERY,
        {
            "project_id": project_id,
            "since": since,
            "max_count": get_settings().sync_page_record_count,
            "max_text_bytes": MAX_PAGE_TEXT_BYTES,
        },
    )
    return page_end


def serialise_page_records(project_id: UUID, since: datetime, until: datetime) -> dict[str, str]:
    """Return the JSON text of the fields users, nodes and responses."""
    parameters = {"project_id": project_id, "since": since, "until": until}
    return dict(db.session.execute(PAGE_QUERY, parameters).mappings().one())


def count_records(project_id: UUID, since: datetime) -> int:
    parameters = {"project_id": project_id, "since": since}
    return int(db.session.execute(RECORD_COUNT_QUERY, parameters).scalar_one())


def load_response_records(response_ids: Collection[UUID]) -> list[ResponseRecord]:
    if not response_ids:
        return []
    records_json = db.session.scalar(RESPONSES_BY_ID_QUERY, {"ids": list(response_ids)})
    return RESPONSE_RECORDS_ADAPTER.validate_json(records_json)
