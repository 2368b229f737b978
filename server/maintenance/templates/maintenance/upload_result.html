{% extends "admin/change_form.html" %}

{% block extrahead %}
  {{ block.super }}
  {% if original.status == "queued" %}<meta http-equiv="refresh" content="3">{% endif %}
{% endblock %}

{% block content_title %}<h1>{{ original.file_name }}</h1>{% endblock %}
{% block content_subtitle %}{% endblock %}

{% block content %}
  <section class="upload-result">
    <p>
      <span class="badge {{ original.status }}">{{ original.get_status_display }}</span>
      {{ original.get_kind_display }}, uploaded {{ original.uploaded_at }} UTC
      {% if original.uploaded_by %}by {{ original.uploaded_by }}{% endif %}
    </p>
    {% if original.status == "queued" %}
      <h2>{{ original.dry_run|yesno:"Checking,Importing" }} the file…</h2>
      <p>This page refreshes by itself. You can leave it and come back.</p>
    {% else %}
      <h2>{{ original.summary }}</h2>
      {% for note in original.details.notes %}<p>{{ note }}</p>{% endfor %}
    {% endif %}
    {% if original.status == "checked" %}
      <p>This was a dry run. Nothing is saved yet.</p>
      {% if has_add_permission %}
        <form method="post" action="{% url 'admin:maintenance_upload_confirm' original.pk %}">
          {% csrf_token %}
          <input type="submit" class="default" value="Import now">
        </form>
      {% endif %}
    {% elif original.status == "failed" %}
      <a class="button default" href="{% url 'admin:maintenance_upload_add' %}?kind={{ original.kind }}">Upload a corrected file</a>
    {% elif original.status == "imported" and original.kind == "staff" %}
      <a class="button default" href="{% url 'admin:alerts_coachchangealert_changelist' %}?status=unpublished">Review alerts</a>
    {% endif %}
  </section>

  {% if original.details.issues %}
    <div class="module upload-table">
      <table>
        <thead>
          <tr><th scope="col">Row</th><th scope="col">Column</th><th scope="col">Problem</th></tr>
        </thead>
        <tbody>
          {% for issue in original.details.issues %}
            <tr>
              <td>{{ issue.row_number|default:"—" }}</td>
              <td>{{ issue.column|default:"—" }}</td>
              <td>{{ issue.message }}</td>
            </tr>
          {% endfor %}
        </tbody>
      </table>
    </div>
  {% elif original.details.changes %}
    <div class="module upload-table">
      <table>
        <thead>
          <tr><th scope="col">Change</th><th scope="col">Record</th></tr>
        </thead>
        <tbody>
          {% for change in original.details.changes %}
            <tr>
              <td><span class="badge {{ change.action }}">{{ change.action|capfirst }}</span></td>
              <td>{{ change.description }}</td>
            </tr>
          {% endfor %}
        </tbody>
      </table>
    </div>
  {% endif %}
{% endblock %}
