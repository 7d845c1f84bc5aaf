from fastapi import Response, status

from canji.back_office.audit.models import AuditEntry
from canji.back_office.console.context import PageContext
from canji.back_office.console.queues import QUEUES, measure_backlog
from canji.back_office.console.templating import render_template
from canji.core.unit_of_work import UnitOfWork


def render_page(
    context: PageContext, uow: UnitOfWork, template_name: str, **values: object
) -> Response:
    """Render a template that extends layout.html, which adds the sidebar and the last result."""
    recorded_id = context.query.recorded
    layout_values = {
        "context": context,
        "now": uow.now,
        "backlogs": {
            queue.name: measure_backlog(uow, queue)
            for queue in QUEUES
            if context.can_open(queue.name)
        },
        "recorded_entry": uow.session.get(AuditEntry, recorded_id) if recorded_id else None,
    }
    status_code = context.error.code.http_status if context.error else status.HTTP_200_OK
    return render_template(template_name, layout_values | values, status_code)
