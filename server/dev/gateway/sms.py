from fastapi import APIRouter

from canji.integrations.sms.http import SmsReply, SmsRequest
from dev.environment import AppEnvironment

router = APIRouter()


@router.post("/sms")
def send_sms(body: SmsRequest, environment: AppEnvironment) -> SmsReply:
    environment.sms_sender.send_sms(phone=body.phone, text=body.text)
    return SmsReply()
