{% extends "account/base.html" %}

{% block content %}
  <h1>{{ copy.unavailable_title }}</h1>
  <p>{{ copy.unavailable_text }}</p>
{% endblock %}
