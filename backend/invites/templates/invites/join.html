<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <meta name="format-detection" content="telephone=no">
    <meta name="robots" content="noindex">
    <meta property="og:title" content="Join a trip on Daystack">
    <meta property="og:description" content="Open the invite to plan the trip together.">
    <title>Join a trip on Daystack</title>
    <style>{% include "invites/join.css" %}</style>
  </head>
  <body>
    <main>
      <p class="brand">
        <svg viewBox="0 0 44 44" width="44" height="44" aria-hidden="true">
          <rect width="44" height="44" rx="12" fill="#087c56"/>
          <path d="M12.5 14h19M12.5 22h19M12.5 30h11.5M31.5 30h0" stroke="#fff" stroke-width="5.2" stroke-linecap="round"/>
        </svg>
        Daystack
      </p>
      {% if code %}
        <h1>You’re invited<span>.</span></h1>
        <p>Someone wants to plan a trip with you.</p>
        <section class="card">
          <h2 class="label">invite code</h2>
          <p class="code">{{ code|slice:":4" }} {{ code|slice:"4:" }}</p>
          <a class="button" href="daystack://join/{{ code }}">Open in Daystack</a>
        </section>
        <section class="help">
          <h2>New to Daystack?</h2>
          <ol>
            <li>
              <span>{% if app_store_url %}<a href="{{ app_store_url }}">Install Daystack</a>{% else %}Install Daystack{% endif %} on your phone.</span>
            </li>
            <li><span>On the Trips tab, tap <strong>Join</strong>.</span></li>
            <li><span>Enter the invite code.</span></li>
          </ol>
        </section>
      {% else %}
        <h1>This link is incomplete<span>.</span></h1>
        <p>An invite link ends in a code of 8 letters and digits. Ask the trip’s owner to send it again, or type the code in the app.</p>
        <a class="button" href="daystack://join">Open Daystack</a>
      {% endif %}
    </main>
  </body>
</html>
