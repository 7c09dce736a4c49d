"""Renders the few web pages that e-mails link to."""

import secrets
from typing import Annotated, Literal

from fastapi import Depends, Request
from fastapi.responses import HTMLResponse

from aplomb.localization import get_text, templates
from aplomb.schemas import Locale
from aplomb.settings import Settings

Screen = Literal["sign-in", "home", "check-in", "paywall"]
Page = Literal["open", "not_found", "unsubscribe", "unsubscribed"]

TEMPLATE_NAMES: dict[Page, str] = {
    "open": "open.html",
    "not_found": "page.html",
    "unsubscribe": "unsubscribe.html",
    "unsubscribed": "page.html",
}


async def get_browser_locale(request: Request) -> Locale:
    return "fr" if request.headers.get("accept-language", "").lower().startswith("fr") else "en"


BrowserLocale = Annotated[Locale, Depends(get_browser_locale)]


def render_page(settings: Settings, page: Page, locale: Locale, screen: Screen = "home") -> HTMLResponse:
    nonce = secrets.token_urlsafe()
    html = templates.get_template(TEMPLATE_NAMES[page]).render(
        locale=locale,
        nonce=nonce,
        text=get_text(locale, "pages", page),
        app_link=f"{settings.app_link_prefix}open/{screen}",
    )
    headers = {
        "Cache-Control": "no-store",
        "Content-Security-Policy": (f"default-src 'nonce-{nonce}'; base-uri 'none'; frame-ancestors 'none'"),
        "Referrer-Policy": "no-referrer",
    }
    return HTMLResponse(html, 404 if page == "not_found" else 200, headers)
