"""The app of the process that stands for every provider on the rail contract."""

from canji.core.database import IN_MEMORY_URL
from dev.environment import DevEnvironment
from dev.gateway.app import create_gateway_app
from dev.routes import controls, messages
from dev.routes.funding import BankTransferRequest
from dev.settings import create_dev_settings
from dev.treasury import add_capital_to_fakes


def create_app():
    """Return dev/gateway with /dev/rails, /dev/messages and /dev/bank-deposits added."""
    settings = create_dev_settings(IN_MEMORY_URL)
    environment = DevEnvironment(settings)
    add_capital_to_fakes(environment)
    app = create_gateway_app(environment)
    app.include_router(controls.router, prefix="/dev")
    app.include_router(messages.router, prefix="/dev")

    @app.post("/dev/bank-deposits")
    def create_bank_deposit(body: BankTransferRequest) -> str:
        """Return the deposit id that the bank's webhook would carry."""
        deposit = environment.bank_rail.receive_deposit(
            body.user_id, body.amount, sender_name=body.sender_name
        )
        return deposit.id

    return app
