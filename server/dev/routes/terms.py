from pathlib import Path
from typing import Literal

from fastapi import APIRouter, Request, Response

from canji.core.events import LiveEvent, Topic
from canji.core.schemas import ApiModel
from canji.core.settings import TermsVersion
from canji.web.public_pages import PageRenderer
from dev.environment import AppEnvironment

router = APIRouter()
renderer = PageRenderer(Path(__file__).parents[1] / "simulator" / "templates")

DOCUMENT_TITLES = {"terms": "Sample terms of use", "privacy": "Sample privacy notice"}


class TermsVersionUpdate(ApiModel):
    version: TermsVersion


@router.get("/sample-documents/{name}")
def render_sample_document(name: Literal["terms", "privacy"], request: Request) -> Response:
    return renderer.render_page(
        request, "sample_document.html", name=name, document_title=DOCUMENT_TITLES[name]
    )


@router.put("/terms-version")
def update_terms_version(body: TermsVersionUpdate, environment: AppEnvironment) -> None:
    dependencies = environment.dependencies
    dependencies.settings.terms_version = body.version
    event = LiveEvent(topics=[Topic.APP_VERSION, Topic.OPERATOR])
    dependencies.event_bus.publish_event(None, event)
