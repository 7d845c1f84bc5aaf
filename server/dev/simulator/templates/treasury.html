<section>
  <h2>Treasury</h2>
  <form data-method="PUT" data-path="/dev/inventory/{assetCode}">
    {{ select_field("Inventory of", "assetCode", asset_codes, "BTC") }}
    <label>Left to sell <input name="amount" value="0.001" inputmode="decimal" /></label>
    <button>Set inventory</button>
    <output></output>
  </form>
  <form data-method="POST" data-path="/dev/holdings/{assetCode}/adjust">
    {{ select_field("Provider’s balance of", "assetCode", asset_codes, "LTC") }}
    <label>Change <input name="amount" value="-10" /></label>
    <button>Adjust</button>
    <output></output>
  </form>
  <p>The ledger isn’t told of an adjustment. Advance the clock by 6 minutes twice to see the pause.</p>
</section>
