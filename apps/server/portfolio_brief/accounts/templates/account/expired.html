{% extends "account/base.html" %}

{% block content %}
  <h1>{{ copy.expired_title }}</h1>
  <p>{{ copy.expired_text }}</p>
{% endblock %}
