"""Creates and migrates the database at `DATABASE_URL`: `python -m aplomb_dev.prepare_database`."""

import asyncpg
from sqlalchemy import make_url

from aplomb.settings import load_settings
from aplomb_dev.databases import prepare_database
from aplomb_dev.settings import DevDatabaseSettings


def main() -> None:
    database_url = str(load_settings(DevDatabaseSettings).database_url)
    redacted_url = make_url(database_url).render_as_string()
    try:
        prepare_database(database_url)
    except (OSError, asyncpg.CannotConnectNowError):
        raise SystemExit(
            f"PostgreSQL is unreachable at {redacted_url}. Start it, or set DATABASE_URL to its address."
        ) from None
    except (asyncpg.InvalidAuthorizationSpecificationError, asyncpg.InsufficientPrivilegeError):
        raise SystemExit(
            f"PostgreSQL refused {redacted_url}. Set DATABASE_URL to a user that can create databases."
        ) from None


if __name__ == "__main__":
    main()
