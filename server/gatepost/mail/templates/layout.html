{# Tables and inline styles, because mail clients support little else. The style sheet adds only dark mode. #}
<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>{% block title %}{% endblock %}</title>
<style>
@media (prefers-color-scheme: dark) {
  .page { background: #000000 !important; }
  .card { background: #161619 !important; }
  .card, .line { border-color: #2E2E35 !important; }
  .text { color: #FFFFFF !important; }
  .secondary { color: #CAC4D0 !important; }
  .accent { color: #D0BCFF !important; }
  .error { background: #601410 !important; color: #F9DEDC !important; }
  .info { background: #0C4A6E !important; color: #E0F2FE !important; }
  .warning { background: #4A2408 !important; color: #FEF3C7 !important; }
  .neutral { background: #28282E !important; color: #E8DEF8 !important; }
}
</style>
</head>
<body class="page" style="margin:0;background:#F7F2FA">
{% block preview %}{% endblock %}
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:560px;table-layout:fixed;font-family:'DM Sans',-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;font-size:16px;line-height:1.45;overflow-wrap:break-word">
<tr><td class="accent" style="padding:24px 32px 12px;font-size:18px;font-weight:700;color:#6750A4">Gatepost</td></tr>
<tr><td style="padding:0 12px">
<div class="card text" style="padding:24px 20px;border:1px solid #E6E0E9;border-radius:24px;background:#FFFFFF;color:#1D1B20">
{% block card %}{% endblock %}
</div>
</td></tr>
<tr><td class="secondary" style="padding:16px 32px 32px;font-size:13px;color:#49454F">{% block footer %}{% endblock %}</td></tr>
</table>
</body>
</html>
