"""One-click unsubscribe (RFC 8058). Only POST acts, because mail scanners follow links."""

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from aplomb.accounts.service import get_preferences
from aplomb.dependencies import Context, Session
from aplomb.emails.unsubscribe import disable_notifications, find_subscriber
from aplomb.links.pages import BrowserLocale, render_page

router = APIRouter(prefix="/unsubscribe", include_in_schema=False)


@router.get("")
async def get_unsubscribe_page(
    session: Session, context: Context, locale: BrowserLocale, token: str = ""
) -> HTMLResponse:
    user = await find_subscriber(session, context.settings, token)
    if user is None:
        return render_page(context.settings, "not_found", locale)
    preferences = await get_preferences(session, user)
    return render_page(
        context.settings,
        "unsubscribe" if preferences.notifications_enabled else "unsubscribed",
        preferences.locale,
    )


@router.post("")
async def unsubscribe_user(
    session: Session, context: Context, locale: BrowserLocale, token: str = ""
) -> HTMLResponse:
    user = await find_subscriber(session, context.settings, token)
    if user is None:
        return render_page(context.settings, "not_found", locale)
    await disable_notifications(session, user)
    preferences = await get_preferences(session, user)
    return render_page(context.settings, "unsubscribed", preferences.locale)
