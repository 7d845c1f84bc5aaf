<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>PayPal stand-in</title>
    <style>{% include "simulator.css" %}</style>
  </head>
  <body>
    <header><h1>PayPal stand-in</h1></header>
    <main>
      <section>
        <h2>Pay ${{ order.request.amount_usd }} to Canji</h2>
        <form method="post">
          <label>Your name <input name="payer_name" value="{{ payer_name }}" required /></label>
          <button>Approve</button>
        </form>
        <p><a href="{{ order.request.cancel_url }}?token={{ order.id }}">Cancel and return to Canji</a></p>
      </section>
    </main>
  </body>
</html>
