<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="#1d1a5c" />
    <meta property="og:title" content="{{ self.title() }}" />
    <meta property="og:description" content="{% block description %}Canji is a wallet for Naira and coins.{% endblock %}" />
    <title>{% block title %}{% endblock %} · Canji</title>
    <link rel="icon" href="/static/logo.svg" />
    <link rel="stylesheet" href="/static/brand.css" />
    <link rel="stylesheet" href="/static/pages/page.css" />
    {% block head %}{% endblock %}
  </head>
  <body>
    <header><img src="/static/logo.svg" alt="" width="36" height="36" /> canji</header>
    <main>{% block content %}{% endblock %}</main>
    <footer>
      {% block footer %}{% endblock %}
      <p>Need help? <a href="mailto:{{ support_email }}">{{ support_email }}</a></p>
    </footer>
  </body>
</html>
