VALID_CLAIM = {
    "legalName": "Adaeze Okafor",
    "dateOfBirth": "1994-03-12",
    "idType": "bvn",
    "idNumber": "22212345678",
}


def request_verification(customer, **changes):
    return customer.post("/v1/identity/verification", VALID_CLAIM | changes)
