"""Files in the storage directory. A key is a relative path that the server builds, never input."""

import os
from collections.abc import Iterator
from datetime import datetime
from pathlib import Path
from uuid import uuid4

from plenum.extensions import get_settings


def get_file_path(key: str) -> Path:
    return get_settings().storage_directory.absolute() / key


def write_file(key: str, content: bytes) -> None:
    """Replace the file atomically, and return once it would survive a power failure."""
    path = get_file_path(key)
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_name(f"{uuid4()}.tmp")
    with temporary_path.open("wb") as file:
        file.write(content)
        file.flush()
        os.fsync(file.fileno())
    temporary_path.replace(path)
    for directory in Path(key).parents:
        flush_directory(get_file_path(str(directory)))


def flush_directory(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def delete_file(key: str) -> None:
    get_file_path(key).unlink(missing_ok=True)


def list_file_keys(directory_key: str, modified_before: datetime) -> Iterator[str]:
    """Yield the key of each file below directory_key, temporary files included."""
    for path in get_file_path(directory_key).rglob("*"):
        if path.is_file() and path.stat().st_mtime < modified_before.timestamp():
            yield path.relative_to(get_file_path("")).as_posix()
