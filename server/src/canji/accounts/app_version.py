"""Tells an installed app whether this server still supports it, and which terms are current."""

from typing import Annotated

from fastapi import APIRouter, Query

from canji.core.events import Topic
from canji.core.schemas import ApiModel
from canji.core.settings import APP_VERSION_PATTERN
from canji.dependencies import AppDependencies

router = APIRouter(tags=[Topic.APP_VERSION])


class AppVersionResponse(ApiModel):
    minimum_version: str
    is_update_required: bool
    app_store_url: str
    play_store_url: str
    terms_version: str


@router.get("/app-version")
async def get_app_version(
    installed_version: Annotated[str, Query(alias="installedVersion", pattern=APP_VERSION_PATTERN)],
    dependencies: AppDependencies,
) -> AppVersionResponse:
    """The route is public, because an outdated app may be unable to sign in."""
    settings = dependencies.settings
    minimum_version = settings.minimum_app_version
    return AppVersionResponse(
        minimum_version=minimum_version,
        is_update_required=_parse_version(installed_version) < _parse_version(minimum_version),
        app_store_url=settings.app_store_url,
        play_store_url=settings.play_store_url,
        terms_version=settings.terms_version,
    )


def _parse_version(version: str) -> list[int]:
    return [int(number) for number in version.split(".")]
