{% extends "account/base.html" %}

{% block content %}
  <h1>{{ copy.code_title }}</h1>
  <p>{{ copy.code_intro }} <strong>{{ email }}</strong></p>
  <form method="post" novalidate>
    {% csrf_token %}
    <label for="code">{{ copy.code_label }}</label>
    <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" autofocus
           {% if error %}aria-invalid="true" aria-describedby="error"{% endif %} />
    {% if error %}<p id="error" role="alert">{{ error }}</p>{% endif %}
    <button>{{ copy.code_submit }}</button>
  </form>
  <a href="{% url 'account_request_login_code' %}">{{ copy.code_restart }}</a>
{% endblock %}
