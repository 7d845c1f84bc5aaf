from hypothesis import HealthCheck, settings


def create_settings(pytestconfig, example_count):
    """Return Hypothesis settings under which neither chance nor machine speed fails a test."""
    return settings(
        derandomize=True,
        deadline=None,
        max_examples=example_count * pytestconfig.getoption("--example-factor"),
        suppress_health_check=list(HealthCheck),
    )
