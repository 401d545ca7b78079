<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>Portfolio Brief</title>
    <style>{% include "account/page.css" %}</style>
  </head>
  <body>
    <main>
      <svg width="64" height="64" viewBox="0 0 64 64" role="img" aria-label="Portfolio Brief">
        <linearGradient id="brand" x2="1" y2="1">
          <stop stop-color="#12246b" />
          <stop offset="1" stop-color="#2351dc" />
        </linearGradient>
        <rect width="64" height="64" rx="16" fill="url(#brand)" />
        <g stroke="#fff" stroke-width="6" stroke-linecap="round">
          <path d="M17 29v6M27 22v20M37 26v12" />
          <path d="M47 18v28" stroke="#ffb547" />
        </g>
      </svg>
      {% block content %}{% endblock %}
    </main>
    <footer>{{ copy.footer }}</footer>
  </body>
</html>
