{% from "fields.html" import customer_field, select_field %}
<section>
  <h2>Coin deposits and sends</h2>
  <form data-method="POST" data-path="/dev/chain-deposits" data-reload>
    {{ customer_field(customers) }}
    {{ select_field("Coin", "assetCode", asset_codes | reject("in", ["NGN", "USD"])) }}
    <label>Amount <input name="amount" value="0.01" inputmode="decimal" /></label>
    <button>Send unconfirmed</button>
    <output></output>
  </form>
  <form data-method="POST" data-path="/dev/chain-deposits" data-reload>
    {{ customer_field(customers) }}
    <input type="hidden" name="assetCode" value="USDT" />
    {{ select_field("Tether on", "network", ["tron", "bsc", "ethereum"]) }}
    <label>Amount <input name="amount" value="100" inputmode="decimal" /></label>
    <button>Send Tether</button>
    <output></output>
  </form>
  {% for deposit in environment.chain_gateway.deposits.list_values() if not deposit.state.is_final %}
  <p>{{ "{:f}".format(deposit.amount.normalize()) }} {{ deposit.asset_code }} on {{ deposit.network }} to {{ deposit.address[:12] }}…: {{ deposit.state }}</p>
  <form data-method="PUT" data-path="/dev/chain-deposits/{{ deposit.transaction_hash }}/confirmations" data-reload>
    <label>Confirmations (64 finalize Ethereum, 19 Tron, 3 BSC) <input name="confirmationCount" value="{{ deposit.confirmation_count + 1 }}" inputmode="numeric" /></label>
    <button>Mine</button>
    <output></output>
  </form>
  {% if deposit.state == "pending" %}
  <form data-method="POST" data-path="/dev/chain-deposits/{{ deposit.transaction_hash }}/drop" data-reload>
    <button>Drop</button>
    <output></output>
  </form>
  {% endif %}
  {% if deposit.asset_code == "USDT" and deposit.network != "bsc" %}
  <form data-method="POST" data-path="/dev/chain-deposits/{{ deposit.transaction_hash }}/freeze" data-reload>
    <button>Blacklist the address</button>
    <output></output>
  </form>
  {% endif %}
  {% endfor %}
  {% for send in environment.rails["chains"].list_operations() if send.status == "pending" %}
  <form data-method="POST" data-path="/dev/chain-sends/{{ send.reference }}/hide-outcome">
    <button>Hide the outcome of {{ send.reference }}</button>
    <output></output>
  </form>
  {% endfor %}
</section>
