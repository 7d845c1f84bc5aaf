"""The request bodies that the gateway forwards to FCM and APNs."""

import json

from pydantic import JsonValue

from canji.integrations.push.protocol import PushMessage, PushPlatform

# The app creates this channel.
ANDROID_CHANNEL_ID = "account"


def build_payload(message: PushMessage) -> dict[str, JsonValue]:
    """On both platforms, expo-notifications reads the app's data from a key named body."""
    alert: JsonValue = {"title": message.title, "body": message.body}
    if message.platform is PushPlatform.IOS:
        return {"aps": {"alert": alert, "sound": "default"}, "body": {**message.data}}
    return {
        "message": {
            "token": message.device_token,
            # Android shows a notification block without starting the app.
            "notification": alert,
            "data": {"channelId": ANDROID_CHANNEL_ID, "body": json.dumps(message.data)},
            # Doze delays a message of normal priority.
            "android": {"priority": "high", "notification": {"channel_id": ANDROID_CHANNEL_ID}},
        }
    }
