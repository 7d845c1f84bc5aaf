import pytest


@pytest.mark.parametrize(
    ("installed_version", "is_update_required"),
    [("1.99.0", True), ("2.9.9", True), ("2.10.0", False), ("10.0.0", False)],
)
def test_update_is_required_below_minimum_version(client, installed_version, is_update_required):
    client.put("/dev/minimum-app-version", json={"version": "2.10.0"})

    response = client.get("/v1/app-version", params={"installedVersion": installed_version})

    assert response.json() == {
        "minimumVersion": "2.10.0",
        "isUpdateRequired": is_update_required,
        "appStoreUrl": "https://apps.apple.com/ng/search?term=Canji",
        "playStoreUrl": "https://play.google.com/store/apps/details?id=ng.canji.wallet",
        "termsVersion": "sample-1",
    }


def test_malformed_installed_version_is_rejected(client):
    assert client.get("/v1/app-version?installedVersion=2.x").status_code == 422
