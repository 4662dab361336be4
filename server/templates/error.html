{% extends "base.html" %}
{% block title %}Page unavailable{% endblock %}
{% block heading %}<h1>Page unavailable</h1>{% endblock %}
{% block content %}
<section class="card empty">
  <p role="alert">{{ explanation }}</p>
  <a class="primary" href="/admin">Back to the inbox</a>
</section>
{% include "unsent_reply.html" %}
{% endblock %}
