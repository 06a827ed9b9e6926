"""Set-based SQL: one statement, with one parameter, for any number of rows.

A row is a dict or a dataclass with a value for every column. These writes bypass the ORM, so
objects that the session has already loaded keep their old values.
"""

from collections import ChainMap
from collections.abc import Collection, Iterable
from functools import cache
from typing import Any, NamedTuple, TypeVar
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import (
    JSON,
    ColumnElement,
    Select,
    SQLColumnExpression,
    Text,
    any_,
    bindparam,
    cast,
    func,
    literal,
    literal_column,
    select,
)
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.types import NullType

from plenum.extensions import db
from plenum.models import Base

RowT = TypeVar("RowT", bound=NamedTuple)


def match_any_id(column: SQLColumnExpression[UUID], ids: Iterable[UUID]) -> ColumnElement[bool]:
    """Like column.in_(ids), without a bind parameter for each id."""
    # PostgreSQL reads this untyped text as uuid[]. Adapting a list takes several times as long.
    array_text = "{" + ",".join(uuid.hex for uuid in ids) + "}"
    return column == any_(literal(array_text, NullType()))


def select_fields(row_type: type[NamedTuple], *models: type[Base]) -> Select[*tuple[Any, ...]]:
    """Select each field of row_type from the first of models that has such a column."""
    columns = ChainMap(*(dict(model.__table__.columns) for model in models))
    return select(*(columns[name] for name in row_type._fields))


def fetch_rows(row_type: type[RowT], query: Select[*tuple[Any, ...]]) -> list[RowT]:
    """For a query from select_fields. A NamedTuple is much faster to read than a Row."""
    db.session.flush()
    return [row_type._make(row) for row in db.session.connection().execute(query).all()]


def insert_rows(model: type[Base], rows: Collection[object]) -> None:
    execute_with_rows(build_insert(model), rows)


def upsert_rows(model: type[Base], rows: Collection[object]) -> None:
    """Insert each row, or replace the row that has its primary key."""
    execute_with_rows(build_upsert(model), rows)


def execute_with_rows(statement: Insert, rows: Collection[object]) -> None:
    if rows:
        db.session.execute(statement, {"rows": to_json(list(rows)).decode()})


@cache
def build_insert(model: type[Base]) -> Insert:
    table = Base.metadata.tables[model.__tablename__]
    column_names = table.columns.keys()
    records = func.json_populate_recordset(
        literal_column(f"NULL::{table.name}"), cast(bindparam("rows", type_=Text), JSON)
    ).table_valued(*column_names)
    return insert(table).from_select(column_names, select(records))


@cache
def build_upsert(model: type[Base]) -> Insert:
    statement = build_insert(model)
    columns = model.__table__.columns
    return statement.on_conflict_do_update(
        index_elements=[column for column in columns if column.primary_key],
        set_={
            column.name: statement.excluded[column.name]
            for column in columns
            if not column.primary_key
        },
    )
