from canji.products.transfers.jobs import dispatch_transfers


def send_transfer(sender, phone, amount="1000", asset_code="NGN", note=None, **options):
    body = {"recipientPhone": phone, "assetCode": asset_code, "amount": amount, "note": note}
    return sender.post_payment("/v1/transfers", body, **options)


def decide_hold(environment, decide_operation, transaction_id):
    with environment.dependencies.begin_write() as uow:
        decide_operation(uow, transaction_id)
    dispatch_transfers(environment.dependencies)
