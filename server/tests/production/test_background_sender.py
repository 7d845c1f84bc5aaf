import threading

from canji.production.background_sender import BackgroundSender


def test_failed_send_does_not_stop_later_messages():
    sent_numbers = []
    sender = BackgroundSender("test", lambda message: sent_numbers.append(int(message)))

    sender.submit_message("not a number")
    sender.submit_message("2")
    sender.close()

    assert sent_numbers == [2]


def test_blocked_send_drops_messages_instead_of_blocking_caller(monkeypatch, caplog):
    monkeypatch.setattr("canji.production.background_sender.MAX_QUEUED_MESSAGES", 1)
    is_unblocked = threading.Event()
    sender = BackgroundSender("test", lambda _message: is_unblocked.wait())

    for _ in range(3):
        sender.submit_message("event")
    is_unblocked.set()

    assert "queue is full" in caplog.text
