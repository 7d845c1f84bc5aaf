"""Values that the API accepts. Random ids and PINs would never get past a route's first check."""

from dev.logins import TEST_PIN
from tests.support.accounts import DEVICE, EMAIL, PHONE
from tests.support.automation import BITCOIN_DIP, BUY_ORDER, DAILY_SCHEDULE
from tests.support.bills import ELECTRICITY
from tests.support.coins import BITCOIN_ADDRESS, select_coin
from tests.support.investments import get_plan
from tests.support.resources import RESOURCE_FACTORIES

CASE_ATTRIBUTE_BY_LOCATION = {"path": "path_parameters", "query": "query"}
VALUES_BY_FIELD = {
    **DAILY_SCHEDULE,
    **DEVICE,
    **ELECTRICITY,
    **select_coin("BTC"),
    "accountNumber": "0123456789",
    "address": BITCOIN_ADDRESS,
    "addressOrUri": BITCOIN_ADDRESS,
    "amount": "1000",
    "asset_code": "BTC",
    "bankCode": "058",
    "baseCurrency": "USD",
    "body": "Where is my money?",
    "code": "123456",
    "codeId": "00000000-0000-4000-8000-000000000000",
    "convertToNgn": True,
    "counterpartyId": "00000000-0000-5000-8000-000000000000",
    "currency": "USD",
    "dateOfBirth": "1990-04-12",
    "deviceToken": "device-token",
    "documentType": "passport",
    "email": EMAIL,
    "fromAmount": "1000",
    "fromAsset": "NGN",
    "fromDate": "2027-01-01",
    "idNumber": "22212345678",
    "idType": "bvn",
    "installedVersion": "2.0.0",
    "instructionIds": [],
    "isPushEnabled": True,
    "label": "Ledger",
    "legalName": "Adaeze Okafor",
    "newPin": "7391",
    "nickname": "Mum",
    "period": "24h",
    "pin": TEST_PIN,
    "platform": "ios",
    "principal": "20",
    "principalNgn": "20000",
    "runDate": DAILY_SCHEDULE["startDate"],
    "subject": "Missing money",
    "tenorDays": 30,
    "toAsset": "BTC",
    "toDate": "2027-01-08",
    "type": "buy",
    "year": 2027,
}
VALUES_BY_OPERATION = {
    "acceptTerms": {"termsVersion": "sample-1"},
    "changeSignUpContacts": {"phone": PHONE},
    "createPriceAlert": BITCOIN_DIP,
    "createSend": {"amount": "0.001"},
    "createTransfer": {"assetCode": "NGN"},
    "editOrder": BUY_ORDER,
    "listBillPlans": {"category": "tv", "providerCode": "gotv"},
    "listTransactions": {"type": "fund", "assetCode": "NGN"},
    "placeOrder": BUY_ORDER,
    "previewOrder": BUY_ORDER,
    "signUp": {"phone": PHONE},
    "updateNotificationPreference": {"category": "transaction"},
}
RESOURCE_KIND_BY_FIELD = {
    "alert_id": "alert",
    "bankAccountId": "bank_account",
    "bank_account_id": "bank_account",
    "block_id": "block",
    "entry_id": "address",
    "idempotency_key": "payment",
    "instruction_id": "schedule",
    "investment_id": "investment",
    "loanId": "loan",
    "loan_id": "loan",
    "notification_id": "notification",
    "order_id": "order",
    "passkey_id": "passkey",
    "quote_id": "quote",
    "request_id": "received_request",
    "rule_id": "cash_out_rule",
    "schedule_id": "schedule",
    "session_id": "session",
    "ticket_id": "ticket",
    "token": "shared_receipt",
    "transaction_id": "transaction",
    "transfer_id": "remittance",
    "uploadId": "upload",
    "upload_id": "upload",
}
RESOURCE_KINDS_BY_OPERATION = {
    "cancelLoan": {"loan_id": "loan_application"},
    "cancelPaymentRequest": {"request_id": "request_link"},
}


def list_fields(operation):
    """Return the location (an attribute of a Schemathesis case) and name of each input."""
    definition = operation.definition.raw
    fields = [
        (CASE_ATTRIBUTE_BY_LOCATION[parameter["in"]], parameter["name"])
        for parameter in definition.get("parameters", [])
        if parameter["in"] in CASE_ATTRIBUTE_BY_LOCATION
    ]
    match definition:
        case {"requestBody": {"content": {"application/json": {"schema": {"$ref": reference}}}}}:
            schemas = operation.schema.raw_schema["components"]["schemas"]
            fields += [("body", name) for name in schemas[reference.split("/")[-1]]["properties"]]
    return fields


def create_valid_values(operation, customer, create_customer):
    """Return a value by field for each input of operation that has a known one."""
    operation_id = get_operation_id(operation)
    constants = VALUES_BY_FIELD | VALUES_BY_OPERATION.get(operation_id, {})
    resource_kinds = RESOURCE_KIND_BY_FIELD | RESOURCE_KINDS_BY_OPERATION.get(operation_id, {})
    values = {}
    for location, name in list_fields(operation):
        if name in constants:
            values[location, name] = constants[name]
        elif name in resource_kinds:
            values[location, name] = str(RESOURCE_FACTORIES[resource_kinds[name]](customer))
        elif name == "planId":
            values[location, name] = get_plan(customer, "Starter")["id"]
        elif name in ("payerPhone", "phone", "recipientPhone"):
            values[location, name] = create_customer().phone
    return values


def get_operation_id(operation):
    return operation.definition.raw["operationId"]
