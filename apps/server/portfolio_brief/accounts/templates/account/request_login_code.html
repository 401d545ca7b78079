{% extends "account/base.html" %}

{% block content %}
  <h1>{{ copy.email_title }}</h1>
  <p>{{ copy.email_intro }}</p>
  <form method="post" action="{% url 'account_request_login_code' %}" novalidate>
    {% csrf_token %}
    <label for="email">{{ copy.email_label }}</label>
    <input id="email" name="email" type="email" value="{{ form.email.value|default:'' }}"
           autocomplete="email" autocapitalize="none" autofocus
           {% if error %}aria-invalid="true" aria-describedby="error"{% endif %} />
    {% if error %}<p id="error" role="alert">{{ error }}</p>{% endif %}
    <button>{{ copy.email_submit }}</button>
  </form>
{% endblock %}
