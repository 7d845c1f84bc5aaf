from fastapi import APIRouter

from canji.integrations.push.http import PushBatch, PushReply
from dev.environment import AppEnvironment

router = APIRouter()


@router.post("/push-messages")
def send_push_messages(body: PushBatch, environment: AppEnvironment) -> PushReply:
    return PushReply(invalid_device_tokens=environment.push_sender.send_messages(body.messages))
