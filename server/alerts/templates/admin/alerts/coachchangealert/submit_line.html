{% extends "admin/submit_line.html" %}

{% block submit-row %}
  {{ block.super }}
  {# After the Save button in the markup, so that Enter in a text field never publishes. #}
  {% if has_change_permission and not original.published_at %}
    <input type="submit" name="_publish" value="Save and publish" style="order: -1">
  {% endif %}
{% endblock %}
