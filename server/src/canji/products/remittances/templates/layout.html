<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="#1d1a5c" />
    <meta property="og:title" content="{{ self.title() }}" />
    <meta property="og:description" content="Pay with PayPal, and it lands in their Canji wallet." />
    <title>{% block title %}{% endblock %} · Canji</title>
    <link rel="icon" href="/static/logo.svg" />
    <link rel="stylesheet" href="/static/brand.css" />
    <link rel="stylesheet" href="/static/pay/pay.css" />
  </head>
  <body>
    <header><img src="/static/logo.svg" alt="" width="36" height="36" /> canji</header>
    <main>{% block content %}{% endblock %}</main>
    <footer>
      <p>Only send money to people you know.</p>
      <p>Need help? <a href="mailto:{{ support_email }}">{{ support_email }}</a></p>
    </footer>
  </body>
</html>
