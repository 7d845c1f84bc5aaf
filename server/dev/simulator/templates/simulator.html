{% from "fields.html" import customer_field, select_field %}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Canji simulator</title>
    <style>{% include "simulator.css" %}</style>
  </head>
  <body>
    <header>
      <h1>Canji simulator</h1>
      <p>{{ now.strftime("%d %b %Y, %H:%M") }} in Lagos</p>
    </header>
    <main>
      <section>
        <h2>Test logins</h2>
        <ul>{% for login in logins %}<li>{{ login }}</li>{% endfor %}</ul>
      </section>
      {% include "staff.html" %}
      {% include "messages.html" %}
      <section>
        <h2>Add money</h2>
        <form data-method="POST" data-path="/dev/deposits">
          {{ customer_field(customers) }}
          {{ select_field("Asset", "assetCode", asset_codes) }}
          <label>Amount <input name="amount" value="100000" inputmode="decimal" /></label>
          <button>Deposit</button>
          <output></output>
        </form>
      </section>
      <section>
        <h2>Clock and prices</h2>
        <form data-method="POST" data-path="/dev/clock/advance">
          <label>Advance by
            <select name="seconds">
              <option value="31">31 seconds</option>
              <option value="360">6 minutes</option>
              <option value="3600">1 hour</option>
              <option value="86400">1 day</option>
              <option value="2678400">31 days</option>
            </select>
          </label>
          <button>Advance</button>
          <output></output>
        </form>
        <form data-method="PUT" data-path="/dev/prices/{code}">
          {{ select_field("Code", "code", price_codes) }}
          <label>USD per coin, or units per USD <input name="value" value="96400" /></label>
          <button>Set price</button>
          <output></output>
        </form>
      </section>
      <section>
        <h2>Rails</h2>
        {% for name, rail in environment.rails.items() %}
        <form data-method="PUT" data-path="/dev/rails/{{ name }}">
          {{ select_field(name, "mode", rail_modes, rail.get_mode()) }}
          <button>Set</button>
          <output></output>
        </form>
        {% endfor %}
        <form data-method="PUT" data-path="/dev/pauses/{target}">
          {{ select_field("Rail, or asset with a shortfall", "target", pause_targets) }}
          {{ select_field("Paused", "paused", ["yes", "no"]) }}
          <button>Set pause</button>
          <output></output>
        </form>
      </section>
      <section>
        <h2>App version</h2>
        <form data-method="PUT" data-path="/dev/minimum-app-version">
          <label>Minimum <input name="version" value="{{ environment.dependencies.settings.minimum_app_version }}" /></label>
          <button>Set minimum</button>
          <output></output>
        </form>
      </section>
      <section>
        <h2>Terms</h2>
        <form data-method="PUT" data-path="/dev/terms-version">
          <label>Version <input name="version" value="{{ environment.dependencies.settings.terms_version }}" /></label>
          <button>Publish terms</button>
          <output></output>
        </form>
      </section>
      {% include "naira.html" %}
      {% include "chains.html" %}
      {% include "remittances.html" %}
      {% include "loans.html" %}
      {% include "treasury.html" %}
      {% include "push.html" %}
    </main>
    <script type="module">{% include "simulator.js" %}</script>
  </body>
</html>
