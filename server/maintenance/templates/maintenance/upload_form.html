{% extends "admin/change_form.html" %}
{% load static %}

{% block content_title %}<h1>Import a CSV file</h1>{% endblock %}

{% block submit_buttons_bottom %}
  <div class="submit-row"><input type="submit" class="default" value="Upload"></div>
  <div class="module upload-table">
    <table>
      <caption>What each file does</caption>
      <thead>
        <tr><th scope="col">Contents</th><th scope="col">Effect</th><th scope="col">Sample</th></tr>
      </thead>
      <tbody>
        <tr>
          <th scope="row">Staff</th>
          <td>Lists the whole staff of each program in it. A coach who is left out becomes inactive.</td>
          <td><a href="{% static 'maintenance/samples/staff.csv' %}" download="staff.csv">staff.csv</a></td>
        </tr>
        <tr>
          <th scope="row">Events</th>
          <td>Lists every upcoming camp and showcase of each program in it. One that is left out becomes inactive.</td>
          <td><a href="{% static 'maintenance/samples/events.csv' %}" download="events.csv">events.csv</a></td>
        </tr>
        <tr>
          <th scope="row">Programs</th>
          <td>Adds or updates programs by slug. Other programs stay as they are.</td>
          <td><a href="{% static 'maintenance/samples/programs.csv' %}" download="programs.csv">programs.csv</a></td>
        </tr>
        <tr>
          <th scope="row">Stats</th>
          <td>Replaces the roster stats of each program and season in it.</td>
          <td><a href="{% static 'maintenance/samples/stats.csv' %}" download="stats.csv">stats.csv</a></td>
        </tr>
      </tbody>
    </table>
  </div>
  <p class="help">Save the spreadsheet as “CSV UTF-8”. If any row has an error, nothing is imported.</p>
{% endblock %}
