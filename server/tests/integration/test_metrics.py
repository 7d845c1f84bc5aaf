import sys
from pathlib import Path

import httpx
import pytest

from tests.integration.harness.deployment import run_deployment
from tests.integration.harness.processes import Process, find_free_port

pytestmark = pytest.mark.integration


def test_exporter_sums_the_api_processes_and_includes_the_worker(tmp_path):
    metrics_directory = tmp_path / "metrics"
    metrics_directory.mkdir()
    port = find_free_port()
    command = [sys.executable, Path(sys.executable).with_name("canji"), "metrics", f"--port={port}"]
    with (
        run_deployment(
            tmp_path,
            "sqlite:///" + str(tmp_path / "canji.sqlite3"),
            process_count=2,
            extra_settings={"PROMETHEUS_MULTIPROC_DIR": str(metrics_directory)},
        ) as deployment,
        Process(
            "metrics", command, directory=tmp_path, environment=deployment.settings, port=port
        ) as exporter,
    ):
        for client in deployment.clients:
            client.get("/health").raise_for_status()
        exporter.wait_for_port()

        text = httpx.get(f"{exporter.url}/metrics").text

    assert 'canji_requests_total{route="get_health",status="200"} 2.0' in text
    assert 'canji_request_duration_seconds_count{route="get_health"} 2.0' in text
    assert 'canji_job_last_success_timestamp_seconds{name="refresh_prices"}' in text
    assert 'canji_provider_errors_total{provider="prices"} 0.0' in text
    assert 'canji_price_age_seconds{code="BTC"}' in text
