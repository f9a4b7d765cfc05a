<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <meta name="format-detection" content="telephone=no">
    <title>Your Daystack sign-in code</title>
    {# Mail clients that drop this element display the inline light palette. #}
    <style>
      @media (prefers-color-scheme: dark) {
        .background { background: #14171a !important; }
        .surface { background: #1b2023 !important; }
        .accent-subtle { background: #163528 !important; }
        .text-primary { color: #eef1f0 !important; }
        .text-secondary { color: #a2aba7 !important; }
        .accent-text { color: #5fd3a3 !important; }
      }
    </style>
  </head>
  <body class="background" style="margin: 0; background: #eef2f0">
    <table role="presentation" class="background" width="100%" cellpadding="0" cellspacing="0" style="background: #eef2f0">
      <tr>
        <td align="center" style="padding: 32px 16px">
          <table role="presentation" width="100%" cellpadding="0" cellspacing="0"
            style="max-width: 440px; font-family: 'Bricolage Grotesque', -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif">
            <tr>
              <td class="text-primary" style="padding: 0 8px 16px; color: #18211d; font-size: 22px; font-weight: 700; letter-spacing: -0.5px">
                Daystack<span class="accent-text" style="color: #087c56">.</span>
              </td>
            </tr>
            <tr>
              <td class="surface" style="padding: 24px; border-radius: 22px; background: #ffffff">
                <h1 class="text-primary" style="margin: 0; color: #18211d; font-size: 28px; line-height: 32px; letter-spacing: -0.8px">
                  Your sign-in code
                </h1>
                <p class="text-secondary" style="margin: 8px 0 24px; color: #5d6762; font-size: 16px; line-height: 22px">
                  Enter it in the app to sign in.
                </p>
                <p class="accent-subtle accent-text"
                  style="margin: 0; padding: 20px 0; border-radius: 16px; background: #e1f2e9; color: #0a6f4d; text-align: center;
                    font: 600 32px/36px 'JetBrains Mono', ui-monospace, Menlo, Consolas, monospace; letter-spacing: 5px">{{ code }}</p>
                <p class="text-secondary" style="margin: 16px 0 0; color: #5d6762; font-size: 14px; line-height: 19px; text-align: center">
                  It works once and expires in {{ lifetime_minutes }}&nbsp;minutes.
                </p>
              </td>
            </tr>
            <tr>
              <td class="text-secondary" style="padding: 16px 8px 0; color: #5d6762; font-size: 14px; line-height: 19px">
                Didn’t ask for a code? You can ignore this email. Nobody can sign in without it.
              </td>
            </tr>
          </table>
        </td>
      </tr>
    </table>
  </body>
</html>
