from unittest.mock import Mock

import pytest

from canji.integrations.catalogue_cache import CatalogueCache
from canji.integrations.provider import ProviderError


def create_cache(*, age_seconds):
    get_time = Mock(return_value=0)
    cache = CatalogueCache(get_time)
    cache.list_items("banks", lambda: ["old"])
    get_time.return_value = age_seconds
    return cache


@pytest.mark.parametrize(("age_seconds", "expected"), [(299, ["old"]), (300, ["new"])])
def test_list_is_refreshed_after_five_minutes(age_seconds, expected):
    assert create_cache(age_seconds=age_seconds).list_items("banks", lambda: ["new"]) == expected


def test_failed_refresh_serves_previous_list():
    cache = create_cache(age_seconds=300)

    assert cache.list_items("banks", Mock(side_effect=ProviderError)) == ["old"]


def test_caller_does_not_wait_for_refresh_in_progress():
    cache = create_cache(age_seconds=300)

    def fetch_during_another_call():
        return ["new", *cache.list_items("banks", lambda: ["fetched twice"])]

    assert cache.list_items("banks", fetch_during_another_call) == ["new", "old"]


def test_first_failure_is_not_cached():
    cache = CatalogueCache()
    with pytest.raises(ProviderError):
        cache.list_items("banks", Mock(side_effect=ProviderError))

    assert cache.list_items("banks", lambda: ["new"]) == ["new"]
