{% extends "base.html" %}
{% block title %}Sign in{% endblock %}
{% block account %}{% endblock %}
{% block heading %}
<h1>Sign in</h1>
<p>{% if unsent_reply.is_some() %}Your session has ended.{% else %}Read and answer riders’ messages.{% endif %}</p>
{% endblock %}
{% block content %}
{% include "unsent_reply.html" %}
<form class="card" method="post" action="/admin/sign-in">
  <label for="token">Admin token</label>
  <input id="token" name="token" type="password" autocomplete="current-password" required autofocus
    {% if is_token_wrong %}aria-invalid="true" aria-describedby="token-error"{% endif %}>
  {% if is_token_wrong %}<p id="token-error" class="error" role="alert">That token isn’t right. Check it and try again.</p>{% endif %}
  <div class="actions">
    <span class="secondary">You stay signed in for up to 12 hours.</span>
    <button class="primary">Sign in</button>
  </div>
</form>
{% endblock %}
