"""The text and the templates of the e-mails and web pages."""

import tomllib
from datetime import date
from functools import cache
from importlib.resources import files
from typing import Any

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from aplomb.schemas import Locale

templates = Environment(
    loader=PackageLoader("aplomb"),
    autoescape=select_autoescape(["html"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


@cache
def load_locale(locale: Locale) -> dict[str, Any]:
    return tomllib.loads(files("aplomb").joinpath(f"locales/{locale}.toml").read_text("utf-8"))


def get_text(locale: Locale, section: str, name: str, **values: object) -> dict[str, str]:
    """Return the table `[section.name]` over the defaults of `[section]`, with `values` filled in."""
    section_table = load_locale(locale)[section]
    entries = section_table | section_table[name]
    return {key: text.format(**values) for key, text in entries.items() if isinstance(text, str)}


def format_date(locale: Locale, day: date) -> str:
    dates = load_locale(locale)["dates"]
    day_of_month = dates["first_day"] if day.day == 1 else day.day
    return str(dates["format"].format(day=day_of_month, month=dates["months"][day.month - 1]))
