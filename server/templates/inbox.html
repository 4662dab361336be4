{% extends "base.html" %}
{% block title %}Inbox{% endblock %}
{% block heading %}
<h1>Inbox</h1>
<p>
  {% match page.unanswered_count %}
  {% when 0 %}No thread needs a reply.
  {% when 1 %}1 thread needs a reply.
  {% else %}{{ page.unanswered_count }} threads need a reply.
  {% endmatch %}
  Times are Zaragoza’s.
</p>
{% endblock %}
{% block content %}
{% for thread in page.threads %}
{% let message = &thread.last_user_message %}
<a class="card" href="/admin/thread?threadId={{ thread.thread_id }}#latest">
  <span class="row">
    {% if thread.is_answered %}<span class="chip success">Answered</span>{% else %}<span class="chip warning">Needs a reply</span>{% endif %}
    <span class="secondary">
      {% if thread.message_count > 1 %}{{ thread.message_count }} messages · {% endif %}{{ self::format_time(message) }}
    </span>
  </span>
  <span class="text preview" dir="auto">{{ message.body }}</span>
  {% include "context.html" %}
</a>
{% else %}
<section class="card empty">
  {% if page_number == 1 %}
  <h2>No messages yet</h2>
  <p class="secondary">What riders write in the app appears here.</p>
  {% else %}
  <h2>No more threads</h2>
  <a class="primary" href="/admin">Back to the first page</a>
  {% endif %}
</section>
{% endfor %}
{% if page_number > 1 || page.has_next_page %}
<nav class="pagination" aria-label="Pages">
  {% if page_number > 1 %}<a href="/admin?page={{ page_number - 1 }}">Previous</a>{% endif %}
  <span class="secondary">Page {{ page_number }}</span>
  {% if page.has_next_page %}<a href="/admin?page={{ page_number + 1 }}">Next</a>{% endif %}
</nav>
{% endif %}
{% endblock %}
