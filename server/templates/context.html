{% if let Some(context) = message.context %}
<span class="chips">
  {% if let Some(stop) = self::describe_stop(state, message) %}<span class="chip">{{ stop }}</span>{% endif %}
  <span class="chip">App {{ context.app_version }}</span>
</span>
{% endif %}
