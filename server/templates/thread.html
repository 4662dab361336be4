{% extends "base.html" %}
{% block title %}Thread{% endblock %}
{% block heading %}
<h1>Thread</h1>
<p><a href="/admin">Back to the inbox</a></p>
{% endblock %}
{% block content %}
{% for message in messages %}
{% let is_team = message.from == FeedbackSender::Team %}
<article class="card {% if is_team %}team{% else %}rider{% endif %}" {% if loop.last %}id="latest"{% endif %}>
  <div class="row">
    <h2>{% if is_team %}Cierzo team{% else %}Rider{% endif %}</h2>
    <span class="secondary">{{ self::format_time(message) }}</span>
  </div>
  <p class="text" dir="auto">{{ message.body }}</p>
  {% include "context.html" %}
</article>
{% endfor %}
<form class="card" method="post" action="/admin/thread?threadId={{ thread_id }}">
  <input type="hidden" name="formId" value="{{ form_id }}">
  <label for="body">Reply</label>
  <textarea id="body" name="body" rows="6" required
    {% if error.is_some() %}autofocus aria-invalid="true" aria-describedby="body-error"{% endif %}>
{{ draft }}</textarea>
  {% if let Some(error) = error %}<p id="body-error" class="error" role="alert">Not sent. {{ error }}</p>{% endif %}
  <div class="actions">
    <span class="secondary">Up to {{ self::MAX_BODY_LENGTH }} characters. The rider reads it in the app.</span>
    <button class="primary">Send reply</button>
  </div>
</form>
{% endblock %}
