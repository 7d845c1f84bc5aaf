from fastapi import FastAPI


def mount_console(app: FastAPI) -> None:
    """Serve the admin console under /admin."""
