def send_transfer(sender, phone, amount="1000", asset_code="NGN", note=None, **options):
    body = {"recipientPhone": phone, "assetCode": asset_code, "amount": amount, "note": note}
    return sender.post_payment("/v1/transfers", body, **options)
