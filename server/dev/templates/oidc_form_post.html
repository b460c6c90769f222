<!doctype html>
<title>Returning to Evenside</title>
<form method="post" action="{{ action }}">
  {% for name, value in parameters.items() %}
  <input type="hidden" name="{{ name }}" value="{{ value }}" />
  {% endfor %}
</form>
<script>document.forms[0].submit();</script>
