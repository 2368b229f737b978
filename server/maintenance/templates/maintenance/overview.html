{% extends "admin/index.html" %}

{% block content %}
  <div id="content-main">
    <form class="overview-search" action="{% url 'admin:directory_program_changelist' %}" role="search">
      <input type="text" name="q" placeholder="School, mascot, city or conference" aria-label="Search programs">
      <input type="submit" value="Search programs">
      <a class="button default" href="{% url 'admin:maintenance_upload_add' %}">Import a CSV file</a>
    </form>
    <div class="overview-figures">
      <a href="{% url 'admin:alerts_coachchangealert_changelist' %}?status=unpublished">
        <strong>{{ unpublished_alert_count }}</strong> Alerts to review
      </a>
      <a href="{% url 'admin:directory_program_changelist' %}?active__exact=1">
        <strong>{{ program_count }}</strong> Programs
      </a>
      <a href="{% url 'admin:directory_program_changelist' %}?active__exact=1&amp;staff=none">
        <strong>{{ unstaffed_program_count }}</strong> Without staff
      </a>
      <a href="{% url 'admin:directory_event_changelist' %}?active__exact=1&amp;date=upcoming">
        <strong>{{ event_count }}</strong> Upcoming events
      </a>
    </div>
    {% include "admin/app_list.html" with show_changelinks=True %}
  </div>
{% endblock %}
