<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Stand-in for {{ provider }}</title>
  <style>
    form { display: grid; gap: 16px; max-width: 320px; margin: 48px auto; font: 16px system-ui; }
    input, button { padding: 12px; font: inherit; }
  </style>
  <form method="post">
    <h1>Stand-in for {{ provider }}</h1>
    <label for="email">Email</label>
    <input id="email" name="email" value="driver@example.test" />
    <label><input type="checkbox" name="verified" checked /> Address is verified</label>
    <button>Continue</button>
    <button name="cancel">Cancel</button>
  </form>
</html>
