from canji.accounts.pins.schemas import PinRequest
from canji.core.contacts import Email, MobilePhone


class EmailChangeRequest(PinRequest):
    email: Email


class PhoneChangeRequest(PinRequest):
    phone: MobilePhone
