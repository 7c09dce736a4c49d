"""The fallback pages of universal links, and the files that let the app claim those links."""

from typing import get_args

from fastapi import APIRouter
from fastapi.responses import HTMLResponse, JSONResponse

from aplomb.dependencies import Context
from aplomb.errors import NotFoundError
from aplomb.links.pages import BrowserLocale, Screen, render_page

router = APIRouter(include_in_schema=False)


@router.get("/open/{screen_name:path}")
async def get_open_page(screen_name: str, locale: BrowserLocale, context: Context) -> HTMLResponse:
    for screen in get_args(Screen):
        if screen == screen_name:
            return render_page(context.settings, "open", locale, screen)
    return render_page(context.settings, "not_found", locale)


@router.get("/.well-known/apple-app-site-association")
async def get_apple_association(context: Context) -> JSONResponse:
    settings = context.settings
    if not (settings.apple_team_id and settings.apple_bundle_id):
        raise NotFoundError
    app_id = f"{settings.apple_team_id}.{settings.apple_bundle_id}"
    return JSONResponse({"applinks": {"details": [{"appIDs": [app_id], "components": [{"/": "/open/*"}]}]}})


@router.get("/.well-known/assetlinks.json")
async def get_android_association(context: Context) -> JSONResponse:
    settings = context.settings
    if not (settings.android_package_name and settings.android_certificate_sha256):
        raise NotFoundError
    target = {
        "namespace": "android_app",
        "package_name": settings.android_package_name,
        "sha256_cert_fingerprints": [text.strip() for text in settings.android_certificate_sha256.split(",")],
    }
    return JSONResponse([{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}])
