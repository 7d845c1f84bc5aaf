from canji.accounts.users.models import UserStatus
from canji.accounts.users.service import lock_user, set_user_status
from dev.customers import create_access_token


def freeze_user(environment, user_id):
    with environment.dependencies.begin_write() as uow:
        set_user_status(uow, lock_user(uow, user_id), UserStatus.FROZEN)


def renew_session(environment, customer):
    """Sign customer in again after the clock has passed the session's expiry."""
    customer.access_token = create_access_token(environment, customer.id)


def mark_user_deleted(environment, customer):
    with environment.dependencies.begin_write() as uow:
        lock_user(uow, customer.id).deleted_at = uow.now


def delete_account(customer, pin=None, **forfeited_amounts):
    balances = [{"assetCode": code, "amount": amount} for code, amount in forfeited_amounts.items()]
    body = {"pin": pin or customer.pin, "forfeitedBalances": balances}
    return customer.request("DELETE", "/v1/me", json=body)


def set_legal_name(environment, customer, legal_name):
    with environment.dependencies.begin_write() as uow:
        lock_user(uow, customer.id).legal_name = legal_name


def deposit_funds(customer, asset_code, amount):
    body = {"userId": str(customer.id), "assetCode": asset_code, "amount": amount}
    customer.client.post("/dev/deposits", json=body).raise_for_status()
