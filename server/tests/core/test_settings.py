import pytest

from canji.core.settings import Settings


@pytest.mark.parametrize("public_url", ["https://canji.example", "https://canji.example/"])
def test_build_public_url_has_one_slash_before_path(public_url):
    settings = Settings.model_construct(public_url=public_url)

    assert settings.build_public_url("/admin/treasury") == "https://canji.example/admin/treasury"
