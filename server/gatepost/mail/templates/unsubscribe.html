{% extends "layout.html" %}
{% set heading, explanation = {
  "question": ("Stop brief emails?", "You can still read every brief in the app."),
  "off": ("Brief emails stopped", "You can still read every brief in the app."),
  "notify": ("Brief emails stopped", "Briefs will still come as notifications. We'll email one only if it can't reach your phone."),
  "expired": ("This link no longer works", "Use the link in your latest brief instead."),
}[state] %}

{% block title %}{{ heading }}{% endblock %}

{% block card %}
<h1 style="margin:0;font-size:24px;line-height:1.3">{{ heading }}</h1>
<p style="margin:12px 0 0">{{ explanation }}</p>
{% if state == "question" %}
<form method="post" style="margin:20px 0 0">
<button style="min-height:48px;padding:0 24px;border:0;border-radius:24px;background:#6750A4;color:#FFFFFF;font:inherit;font-weight:600">Stop these emails</button>
</form>
{% endif %}
{% endblock %}

{% block footer %}Change when and how briefs arrive in Gatepost, under Settings.{% endblock %}
