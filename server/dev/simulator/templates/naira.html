{% from "fields.html" import customer_field %}
{% macro reference_field(label, items) %}
<label>{{ label }}
  <select name="reference" required>
    {% for item in items[-20:] | reverse %}
    <option value="{{ item.reference }}">₦{{ item.amount }} · {{ item.reference }}</option>
    {% endfor %}
  </select>
</label>
{% endmacro %}
<section>
  <h2>Banks</h2>
  <form data-method="POST" data-path="/dev/ussd-requests/{reference}/pay">
    {{ reference_field("USSD request", environment.bank_rail.ussd_charges.list_values()) }}
    <button>Pay</button>
    <output></output>
  </form>
  <form data-method="POST" data-path="/dev/payouts/{reference}/{outcome}">
    {{ reference_field("Withdrawal", environment.bank_rail.payouts.list_values()) }}
    <label>The bank
      <select name="outcome">
        <option value="reverse">returns it</option>
        <option value="complete">pays it</option>
      </select>
    </label>
    <button>Report</button>
    <output></output>
  </form>
  <form data-method="POST" data-path="/dev/bank-transfers">
    {{ customer_field(customers) }}
    <label>Sender <input name="senderName" value="Chinedu Eze" /></label>
    <label>Naira <input name="amount" value="25000" inputmode="decimal" /></label>
    <label>Narration <input name="narration" value="Two bags of rice" /></label>
    <button>Start a slow transfer</button>
    <output></output>
  </form>
  <form data-method="PUT" data-path="/dev/virtual-accounts/{userId}">
    {{ customer_field(customers) }}
    <label>
      A new account needs
      <select name="requiresIdentity">
        <option value="false">no identity</option>
        <option value="true">a BVN or NIN</option>
      </select>
    </label>
    <label>
      The bank
      <select name="isPending">
        <option value="false">opens it</option>
        <option value="true">keeps it pending</option>
      </select>
    </label>
    <button>Set policy</button>
    <output></output>
  </form>
  <form data-method="PUT" data-path="/dev/provider-fees">
    <label>Deposit fee <input name="depositFee" value="{{ environment.bank_rail.deposit_fees.get_current_fee() }}" /></label>
    <label>Payout fee <input name="payoutFee" value="{{ environment.bank_rail.payout_fees.get_current_fee() }}" /></label>
    <label>Bill fee <input name="billFee" value="{{ environment.biller.fees.get_current_fee() }}" /></label>
    <button>Set fees</button>
    <output></output>
  </form>
</section>
