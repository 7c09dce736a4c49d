"""Operator commands: `python -m aplomb.cli --help`."""

import argparse
import asyncio
import json
from datetime import datetime
from pathlib import Path

from pydantic import TypeAdapter

from aplomb.accounts.service import find_user_by_email
from aplomb.app import create_api
from aplomb.auth.schemas import EmailAddress
from aplomb.database import create_engine, create_session_factory
from aplomb.entitlements.service import grant_entitlement
from aplomb.schemas import Timestamp
from aplomb.settings import DatabaseSettings, load_settings


def parse_email(text: str) -> str:
    return TypeAdapter(EmailAddress).validate_python(text)


def parse_timestamp(text: str) -> datetime:
    return TypeAdapter(Timestamp).validate_python(text)


def create_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(prog="python -m aplomb.cli")
    commands = parser.add_subparsers(dest="command", required=True)

    grant = commands.add_parser("grant-entitlement", help="give an account paid access until a date")
    grant.add_argument("email", type=parse_email)
    grant.add_argument(
        "--expires-at",
        type=parse_timestamp,
        required=True,
        help="ISO 8601 with an offset: 2027-06-30T00:00:00Z",
    )

    export = commands.add_parser("export-openapi", help="write the OpenAPI document")
    export.add_argument("file", type=Path)
    return parser


async def grant_entitlement_by_email(email: str, expires_at: datetime) -> None:
    engine = create_engine(load_settings(DatabaseSettings).database_url)
    try:
        async with create_session_factory(engine).begin() as session:
            user = await find_user_by_email(session, email)
            if user is None:
                raise SystemExit(f"No account has the address {email}. The user must sign in once first.")
            await grant_entitlement(session, user.id, expires_at)
    finally:
        await engine.dispose()
    print(f"Granted {email} an entitlement that expires at {expires_at.isoformat()}.")


def export_openapi(file: Path) -> None:
    file.write_text(json.dumps(create_api().openapi(), indent=2) + "\n")


def main() -> None:
    arguments = create_parser().parse_args()
    if arguments.command == "grant-entitlement":
        asyncio.run(grant_entitlement_by_email(arguments.email, arguments.expires_at))
    else:
        export_openapi(arguments.file)


if __name__ == "__main__":
    main()
