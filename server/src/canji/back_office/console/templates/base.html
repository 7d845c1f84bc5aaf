<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title required %}{% endblock %} · Canji ops</title>
    <link rel="icon" href="/static/logo.svg" />
    <link rel="stylesheet" href="/static/brand.css" />
    <link rel="stylesheet" href="{{ CONSOLE_PATH }}/static/layout.css" />
    <link rel="stylesheet" href="{{ CONSOLE_PATH }}/static/components.css" />
    <link rel="stylesheet" href="{{ CONSOLE_PATH }}/static/panel.css" />
    <link rel="stylesheet" href="{{ CONSOLE_PATH }}/static/forms.css" />
    <link rel="stylesheet" href="{{ CONSOLE_PATH }}/static/treasury.css" />
    <script type="module" src="{{ CONSOLE_PATH }}/static/console.js"></script>
  </head>
  <body>
    {% block body required %}{% endblock %}
  </body>
</html>
