<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>{% block title %}{% endblock %} · Cierzo feedback</title>
    <link rel="stylesheet" href="/admin/style.css">
  </head>
  <body>
    <header>
      <div class="column">
        <nav>
          <a class="brand" href="/admin">
            <svg viewBox="0 0 24 24" aria-hidden="true">
              <path d="M2 9h10a3 3 0 1 0-3-3M2 13h17a3 3 0 1 0-3-3M2 17h11a2.5 2.5 0 1 1-2.5 2.5"/>
            </svg>
            Cierzo feedback
          </a>
          {% block account %}
          <form method="post" action="/admin/sign-out"><button>Sign out</button></form>
          {% endblock %}
        </nav>
        {% block heading %}{% endblock %}
      </div>
    </header>
    <main class="column">{% block content %}{% endblock %}</main>
  </body>
</html>
