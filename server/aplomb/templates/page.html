{% import "theme.html" as theme %}
<!doctype html>
<html lang="{{ locale }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="dark">
  <meta name="robots" content="noindex">
  <title>{{ text.title }} · Aplomb</title>
  <style nonce="{{ nonce }}">
    body { margin: 0; min-height: 100dvh; display: grid; place-items: center; background: {{ theme.background }}; color: {{ theme.foreground }}; font: 16px/24px {{ theme.body_font }}; }
    main { box-sizing: border-box; width: 100%; max-width: 440px; padding: 32px 24px; }
    h1 { margin: 40px 0 16px; font: 700 34px/38px {{ theme.display_font }}; text-transform: uppercase; }
    .wordmark { padding-left: 10px; border-left: 4px solid {{ theme.accent }}; font: 700 24px/28px {{ theme.display_font }}; letter-spacing: 3px; }
    .button { display: block; box-sizing: border-box; width: 100%; margin: 28px 0; padding: 16px; border: 0; border-radius: 14px; background: {{ theme.accent }}; color: {{ theme.on_accent }}; font: 700 18px/24px {{ theme.display_font }}; letter-spacing: 1px; text-align: center; text-decoration: none; text-transform: uppercase; cursor: pointer; }
    .note { color: {{ theme.muted }}; font-size: 14px; line-height: 20px; }
    .code { padding: 16px 0 16px 8px; border: 1px solid {{ theme.rule }}; border-radius: 12px; background: {{ theme.card }}; font: 700 32px/36px {{ theme.mono_font }}; letter-spacing: 8px; text-align: center; user-select: all; }
  </style>
</head>
<body>
  <main>
    <span class="wordmark">APLOMB</span>
    <h1>{{ text.title }}</h1>
    <p>{{ text.body }}</p>
    {% block action %}
    <a class="button" id="app-link" href="{{ app_link }}">{{ text.button }}</a>
    {% endblock %}
    <p class="note">{{ text.note }}</p>
  </main>
</body>
</html>
