<!doctype html>
<title>Returning to Evenside</title>
<script>
  const returnUrl = {{ return_url | tojson }};
  if (window.opener) window.opener.postMessage(returnUrl, '*');
  else location.href = returnUrl;
</script>
