from collections import Counter


def get_error(response):
    """Return the HTTP status and error code of response."""
    return response.status_code, response.json().get("code")


def count_statuses(responses):
    return Counter(response.status_code for response in responses)
