from canji.accounts.users.models import User
from dev.logins import TEST_PIN
from tests.support.customer import Customer

EMAIL = "ada@example.com"
PHONE = "+2348031234567"
DEVICE = {"deviceName": "Pixel 8"}


def list_messages(client, destination):
    return client.get("/dev/messages", params={"to": destination}).json()["items"]


def build_attempt(client, delivery, destination):
    """Pair the id in delivery with the latest code that destination received."""
    return {"codeId": delivery["codeId"], "code": list_messages(client, destination)[0]["text"][:6]}


def corrupt_attempt(attempt):
    return {**attempt, "code": f"{(int(attempt['code']) + 1) % 1_000_000:06}"}


def request_sign_up(client, email=EMAIL, phone=PHONE):
    return client.post("/v1/sign-up", json={"email": email, "phone": phone, **DEVICE})


def load_customer(client, response):
    """Return a client for the access token in response."""
    access_token = response.raise_for_status().json()["accessToken"]
    profile = client.get("/v1/me", headers={"Authorization": f"Bearer {access_token}"}).json()
    login = {**profile, "userId": profile["id"], "pin": TEST_PIN, "accessToken": access_token}
    return Customer(client, login)


def create_registration(client, email=EMAIL, phone=PHONE):
    return load_customer(client, request_sign_up(client, email, phone))


def build_phone_attempt(registration):
    delivery = registration.request("PUT", "/v1/sign-up/phone-code").json()
    return build_attempt(registration.client, delivery, registration.phone)


def verify_phone(registration, attempt=None):
    attempt = attempt or build_phone_attempt(registration)
    return registration.post("/v1/sign-up/phone-verification", attempt)


def complete_sign_up(client, email=EMAIL, phone=PHONE):
    """Return an onboarded customer whose e-mail is unverified."""
    customer = create_registration(client, email, phone)
    verify_phone(customer).raise_for_status()
    customer.post("/v1/pin", {"newPin": customer.pin}).raise_for_status()
    return customer


def request_sign_in_code(client, email):
    return client.post("/v1/sign-in/email-code", json={"email": email})


def build_sign_in_attempt(client, email):
    return {**build_attempt(client, request_sign_in_code(client, email).json(), email), **DEVICE}


def create_second_session(customer):
    return load_customer(customer.client, customer.client.post(f"/dev/users/{customer.id}/tokens"))


def verify_pin(customer, pin):
    return customer.post("/v1/pin/verification", {"pin": pin})


def lock_pin(customer):
    for _ in range(5):
        verify_pin(customer, "9999")


def get_session_id(customer):
    sessions = customer.get("/v1/sessions").json()["items"]
    return next(session["id"] for session in sessions if session["isCurrent"])


def get_authorization_version(environment, customer):
    with environment.dependencies.begin_read() as uow:
        return uow.session.get_one(User, customer.id).authorization_version


def request_passkey_sign_in(client, authenticator, device_name="Tecno Spark"):
    assertion = authenticator.create_assertion(client.post("/v1/sign-in/passkey-options").json())
    body = {"passkeyAssertion": assertion, "deviceName": device_name}
    return client.post("/v1/sign-in/passkey", json=body)


def submit_code(customer, path, response, destination, **fields):
    """POST the code that response announced and destination received."""
    attempt = build_attempt(customer.client, response.raise_for_status().json(), destination)
    return customer.post(path, {**attempt, **fields})


def request_pin_reset_sms(customer):
    response = customer.post("/v1/pin-reset/email-code")
    return submit_code(customer, "/v1/pin-reset/email", response, customer.email)


def request_pin_reset(customer, new_pin="7391"):
    response = request_pin_reset_sms(customer)
    return submit_code(customer, "/v1/pin-reset", response, customer.phone, newPin=new_pin)


def request_email_change(customer, email):
    response = customer.post("/v1/email/change", {"email": email, "pin": customer.pin})
    return submit_code(customer, "/v1/email/verification", response, email)


def request_new_phone_sms(customer, phone):
    response = customer.post("/v1/phone/change", {"phone": phone, "pin": customer.pin})
    return submit_code(customer, "/v1/phone/code", response, customer.email)


def request_phone_change(customer, phone):
    response = request_new_phone_sms(customer, phone)
    return submit_code(customer, "/v1/phone/verification", response, phone)
