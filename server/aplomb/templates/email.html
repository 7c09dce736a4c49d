{# Tables and inline styles, because e-mail clients support little else. #}
{% import "theme.html" as theme %}
<!doctype html>
<html lang="{{ locale }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="dark">
  <title>{{ text.subject }}</title>
</head>
<body style="margin:0; background:{{ theme.background }};">
  <div style="display:none; max-height:0; overflow:hidden;">{{ text.body }}</div>
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0" bgcolor="{{ theme.background }}">
    <tr>
      <td align="center" style="padding:32px 16px;">
        <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:480px; font-family:{{ theme.body_font }}; text-align:left;">
          <tr>
            <td style="padding:0 4px 20px;">
              <span style="padding-left:10px; border-left:4px solid {{ theme.accent }}; color:{{ theme.foreground }}; font:700 24px/28px {{ theme.display_font }}; letter-spacing:3px;">APLOMB</span>
            </td>
          </tr>
          <tr>
            <td bgcolor="{{ theme.card }}" style="padding:28px 24px; border:1px solid {{ theme.rule }}; border-radius:18px;">
              <p style="margin:0 0 12px; color:{{ theme.accent }}; font:12px/16px {{ theme.mono_font }}; letter-spacing:2px; text-transform:uppercase;">{{ text.overline }}</p>
              <h1 style="margin:0 0 16px; color:{{ theme.foreground }}; font:700 34px/38px {{ theme.display_font }}; text-transform:uppercase;">{{ text.title }}</h1>
              <p style="margin:0 0 28px; color:{{ theme.foreground }}; font-size:16px; line-height:24px;">{{ text.body }}</p>
              <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
                <tr>
                  <td align="center" bgcolor="{{ theme.accent }}" style="border-radius:14px;">
                    <a href="{{ button_url }}" style="display:block; padding:16px 12px; color:{{ theme.on_accent }}; font:700 18px/24px {{ theme.display_font }}; letter-spacing:1px; text-decoration:none; text-transform:uppercase;">{{ text.button }}</a>
                  </td>
                </tr>
              </table>
              {% if code %}
              <p style="margin:28px 0 12px; color:{{ theme.muted }}; font-size:14px; line-height:20px;">{{ text.code_label }}</p>
              <p style="margin:0; padding:16px 0 16px 8px; background:{{ theme.background }}; border:1px solid {{ theme.rule }}; border-radius:12px; color:{{ theme.foreground }}; font:700 32px/36px {{ theme.mono_font }}; letter-spacing:8px; text-align:center;">{{ code }}</p>
              {% endif %}
              <p style="margin:24px 0 0; color:{{ theme.muted }}; font-size:14px; line-height:20px;">{{ text.note }}</p>
            </td>
          </tr>
          <tr>
            <td style="padding:20px 4px 0; color:{{ theme.muted }}; font-size:12px; line-height:18px;">
              <p style="margin:0 0 8px;">
                {{ text.reason }}
                {% if unsubscribe_url %}
                <a href="{{ unsubscribe_url }}" style="color:{{ theme.foreground }}; white-space:nowrap;">{{ text.unsubscribe }}</a>
                {% endif %}
              </p>
              <p style="margin:0;">{{ text.disclaimer }}</p>
            </td>
          </tr>
        </table>
      </td>
    </tr>
  </table>
</body>
</html>
