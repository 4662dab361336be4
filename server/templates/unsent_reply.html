{% if let Some(text) = unsent_reply %}
<section class="card">
  <label for="unsent-reply">Unsent reply</label>
  <p class="secondary">Your reply wasn’t sent. Copy it before you leave this page.</p>
  <textarea id="unsent-reply" rows="6" readonly>
{{ text }}</textarea>
</section>
{% endif %}
