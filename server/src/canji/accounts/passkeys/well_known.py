"""The files with which iOS and Android let the app use this domain's passkeys and links."""

from fastapi import APIRouter
from pydantic import JsonValue

from canji.dependencies import AppDependencies

router = APIRouter(prefix="/.well-known")

# These are the paths of the app's routes/links.ts. Android reads them from app.config.ts instead.
APP_LINK_PATTERNS = ("/r/*", "/request/*")


@router.get("/apple-app-site-association")
async def get_apple_association(dependencies: AppDependencies) -> JsonValue:
    app_ids: JsonValue = [*dependencies.settings.apple_app_ids]
    components: JsonValue = [{"/": pattern} for pattern in APP_LINK_PATTERNS]
    return {
        "applinks": {"details": [{"appIDs": app_ids, "components": components}]},
        "webcredentials": {"apps": app_ids},
    }


@router.get("/assetlinks.json")
async def get_android_asset_links(dependencies: AppDependencies) -> JsonValue:
    settings = dependencies.settings
    return [
        {
            "relation": [
                "delegate_permission/common.handle_all_urls",
                "delegate_permission/common.get_login_creds",
            ],
            "target": {
                "namespace": "android_app",
                "package_name": settings.android_package_name,
                "sha256_cert_fingerprints": [*settings.android_certificate_fingerprints],
            },
        }
    ]
