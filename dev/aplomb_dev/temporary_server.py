"""Runs the dev API on a free port, with a database and a photo directory that last until SIGTERM.

The first line of output is `{"apiUrl", "databaseUrl"}`.
"""

import json
import os
import signal
import socket
import sys
from tempfile import TemporaryDirectory

import uvicorn

from aplomb_dev.databases import create_temporary_database

# A client that is busy preparing data would not notice that its idle connection was closed.
KEEP_ALIVE_SECONDS = 600


def main() -> None:
    # Uvicorn raises the signal again after its shutdown, and the default handler would skip the cleanup.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    with (
        create_temporary_database() as database_url,
        TemporaryDirectory() as photo_directory,
        socket.create_server(("127.0.0.1", 0)) as listener,
    ):
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        api_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        os.environ.update(DATABASE_URL=database_url, PHOTO_DIRECTORY=photo_directory, PUBLIC_URL=api_url)
        sys.stdout.write(json.dumps({"apiUrl": api_url, "databaseUrl": database_url}) + "\n")
        sys.stdout.flush()
        config = uvicorn.Config(
            "aplomb_dev.main:app", log_level="warning", timeout_keep_alive=KEEP_ALIVE_SECONDS
        )
        uvicorn.Server(config).run(sockets=[listener])


if __name__ == "__main__":
    main()
