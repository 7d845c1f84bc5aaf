from canji.core.schemas import ApiModel, Pin


class PinRequest(ApiModel):
    pin: Pin


class NewPinRequest(ApiModel):
    new_pin: Pin


class PinChangeRequest(PinRequest):
    new_pin: Pin
