"""Private JPEG files, grouped by user."""

import asyncio
import os
import secrets
import shutil
from contextlib import suppress
from dataclasses import dataclass
from pathlib import Path
from typing import Protocol
from uuid import UUID


class PhotoStorage(Protocol):
    async def save(self, user_id: UUID, jpeg: bytes) -> str:
        """Store the file durably and return its new random key."""

    async def read(self, user_id: UUID, key: str) -> bytes:
        """Raise `FileNotFoundError` when the user has no file with `key`."""

    async def list_keys(self, user_id: UUID) -> list[str]: ...

    async def delete(self, user_id: UUID, key: str) -> None: ...

    async def delete_all(self, user_id: UUID) -> None: ...


@dataclass(frozen=True)
class DirectoryPhotoStorage:
    """Stores `<directory>/<user id>/<key>.jpg`, readable by the server's system user only."""

    directory: Path

    async def save(self, user_id: UUID, jpeg: bytes) -> str:
        key = secrets.token_hex(16)
        await asyncio.to_thread(write_private_file, self._get_path(user_id, key), jpeg)
        return key

    async def read(self, user_id: UUID, key: str) -> bytes:
        return await asyncio.to_thread(self._get_path(user_id, key).read_bytes)

    async def list_keys(self, user_id: UUID) -> list[str]:
        paths = await asyncio.to_thread(list, (self.directory / str(user_id)).glob("*.jpg"))
        return sorted(path.stem for path in paths)

    async def delete(self, user_id: UUID, key: str) -> None:
        await asyncio.to_thread(self._get_path(user_id, key).unlink, missing_ok=True)

    async def delete_all(self, user_id: UUID) -> None:
        with suppress(FileNotFoundError):
            await asyncio.to_thread(shutil.rmtree, self.directory / str(user_id))

    def _get_path(self, user_id: UUID, key: str) -> Path:
        return self.directory / str(user_id) / f"{key}.jpg"


def write_private_file(path: Path, content: bytes) -> None:
    path.parent.mkdir(mode=0o700, parents=True, exist_ok=True)
    path.touch(mode=0o600)
    with path.open("wb") as file:
        file.write(content)
        file.flush()
        os.fsync(file.fileno())
