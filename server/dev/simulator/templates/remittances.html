{% from "fields.html" import customer_field, select_field %}
<section>
  <h2>PayPal</h2>
  <form data-method="POST" data-path="/dev/paypal/payments">
    {{ customer_field(customers) }}
    <label>Sender <input name="senderName" value="Ngozi Eze" /></label>
    <label>Amount sent <input name="amount" value="50" inputmode="decimal" /></label>
    {{ select_field("Currency", "currency", ["USD", "EUR", "GBP", "CAD"]) }}
    {{ select_field("First event", "event", ["completed", "pending", "declined"]) }}
    <button>Send payment</button>
    <output></output>
  </form>
  <form data-method="POST" data-path="/dev/paypal/payments">
    <label>Unknown reference <input name="reference" value="for mama" /></label>
    <label>Dollars sent <input name="amount" value="75" inputmode="decimal" /></label>
    <button>Send unmatched payment</button>
    <output></output>
  </form>
  <form data-method="POST" data-path="/dev/paypal/payments/{captureId}/events">
    <label>Earlier payment (reload for new ones)
      <select name="captureId">
        {% for payment in environment.paypal_gateway.payments.list_values() | reverse %}
        <option value="{{ payment.id }}">{{ payment.gross_amount }} {{ payment.currency }}, {{ payment.payer_name }}, {{ payment.status | lower }}</option>
        {% endfor %}
      </select>
    </label>
    {{ select_field("Next event", "event", ["completed", "denied", "refunded", "reversed", "disputed", "dispute_won", "dispute_lost"]) }}
    {{ select_field("Webhook", "webhook", ["delivered", "lost"]) }}
    <label>Part to return <input name="amount" placeholder="All" inputmode="decimal" /></label>
    <button>Send event</button>
    <output></output>
  </form>
</section>
