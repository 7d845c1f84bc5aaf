"""The production scheduler: `celery --app canji.beat beat`. It needs only REDIS_URL."""

from celery import Celery

from canji.core.settings import load_settings
from canji.production.celery_app import create_celery_app
from canji.production.settings import BrokerSettings
from canji.schedule import JOBS


def create_beat_app() -> Celery:
    app = create_celery_app(load_settings(BrokerSettings).get_redis_url())
    app.conf.update(
        # This scheduler keeps no state file: jobs find their own due work, so a run is never
        # missed.
        beat_scheduler="celery.beat:Scheduler",
        beat_schedule={
            name.value: {
                "task": name.value,
                "schedule": job.interval,
                # Requests that accumulate while no worker runs are discarded, except the last.
                "options": {"expires": job.interval.total_seconds()},
            }
            for name, job in JOBS.items()
        },
    )
    return app


app = create_beat_app()
