{% load static %}<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <meta name="theme-color" content="#0B1F3A">
  <title>Sign in to Leadoff</title>
  <link rel="icon" href="{% static 'accounts/logo.svg' %}">
  <link rel="stylesheet" href="{% static 'accounts/sign_in_link.css' %}">
  <script type="module" src="{% static 'accounts/sign_in_link.js' %}"></script>
</head>
<body>
  <main>
    <img src="{% static 'accounts/logo.svg' %}" alt="Leadoff" width="112" height="112">
    <section id="complete-link" hidden>
      <h1>Sign in to Leadoff</h1>
      <p>Open the app on this phone to finish.</p>
      <a id="open-app" class="button">Open Leadoff</a>
    </section>
    <section id="incomplete-link" hidden>
      <h1>This link is incomplete</h1>
      <p>Go back to the email and tap the button again.</p>
    </section>
    <p class="hint">App on another device, or not opening? Enter the 8&#8209;character code from the email in the app.</p>
  </main>
</body>
</html>
