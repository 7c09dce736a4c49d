import re
from datetime import date

from aplomb.localization import format_date, load_locale, templates


def flatten(table, prefix=""):
    entries = {}
    for key, value in table.items():
        entries |= (
            flatten(value, f"{prefix}{key}.") if isinstance(value, dict) else {prefix + key: str(value)}
        )
    return entries


def get_placeholders(locale):
    return {key: set(re.findall(r"{\w+}", text)) for key, text in flatten(load_locale(locale)).items()}


def test_locales_have_same_keys_and_placeholders():
    assert get_placeholders("fr") == get_placeholders("en")


def test_french_has_no_break_space_before_double_punctuation():
    texts = flatten(load_locale("fr")).values()

    assert [text for text in texts if re.search(r"[^\u00a0][:;?!]", text)] == []


def test_french_first_of_month_is_ordinal():
    assert format_date("fr", date(2027, 8, 1)) == "1er\u00a0août"


def test_html_templates_escape_values():
    text = {"title": "<b>", "body": "", "button": "", "note": ""}

    html = templates.get_template("page.html").render(locale="en", nonce="", app_link="", text=text)

    assert "<h1>&lt;b&gt;</h1>" in html
