{% extends "page.html" %}
{% block action %}
{{ super() }}
<div id="code-panel" hidden>
  <p class="note">{{ text.code_label }}</p>
  <p class="code" id="code"></p>
</div>
{# The sign-in code is in the URL fragment, which the server never receives. #}
<script nonce="{{ nonce }}">
  const link = document.getElementById("app-link");
  link.href += location.hash;
  const code = new URLSearchParams(location.hash.slice(1)).get("code");
  if (/^\d+$/.test(code)) {
    document.getElementById("code").textContent = code;
    document.getElementById("code-panel").hidden = false;
  }
  addEventListener("load", () => location.replace(link.href));
</script>
{% endblock %}
