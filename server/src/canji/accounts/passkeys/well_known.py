"""The files with which iOS and Android check that the app may use this domain's passkeys."""

from fastapi import APIRouter
from pydantic import JsonValue

from canji.dependencies import AppDependencies

router = APIRouter(prefix="/.well-known")


@router.get("/apple-app-site-association")
async def get_apple_association(dependencies: AppDependencies) -> JsonValue:
    return {"webcredentials": {"apps": [*dependencies.settings.apple_app_ids]}}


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
