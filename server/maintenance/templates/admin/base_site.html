{% extends "admin/base_site.html" %}
{% load static %}

{% block extrahead %}
  {{ block.super }}
  <link rel="icon" href="{% static 'maintenance/logo.svg' %}">
{% endblock %}

{% block responsive %}
  {{ block.super }}
  <link rel="stylesheet" href="{% static 'maintenance/theme.css' %}">
  <link rel="stylesheet" href="{% static 'maintenance/pages.css' %}">
{% endblock %}

{% block branding %}
  <div id="site-name">
    <a href="{% url 'admin:index' %}">
      <img src="{% static 'maintenance/logo.svg' %}" alt="" width="36" height="36">
      {{ site_header }} <span>Directory</span>
    </a>
  </div>
{% endblock %}
