"""The complete database schema, for migrations and the account export."""

from importlib import import_module

from aplomb.database import Base

DOMAINS_WITH_MODELS = (
    "accounts",
    "auth",
    "emails",
    "entitlements",
    "nutrition",
    "photos",
    "plans",
    "progress",
    "projections",
    "rate_limits",
    "sessions",
)

for domain in DOMAINS_WITH_MODELS:
    import_module(f"aplomb.{domain}.models")

metadata = Base.metadata
