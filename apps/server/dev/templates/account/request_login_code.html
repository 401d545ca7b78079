{% extends "account/request_login_code.html" %}

{% block content %}
  {{ block.super }}
  <form method="post" action="{% url 'dev_sign_in' %}">
    {% csrf_token %}
    <button class="secondary" name="email" value="investor@example.com">Test login: seeded investor</button>
    <button class="secondary" name="email" value="newcomer@example.com">Test login: new account</button>
  </form>
{% endblock %}
