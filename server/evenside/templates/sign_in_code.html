<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Your Evenside sign-in code</title>
  </head>
  {# Mail clients drop style sheets and web fonts, so the styles are inline. #}
  <body style="margin: 0; background: #e4e8f0">
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
      <tr>
        <td align="center" style="padding: 32px 16px; font-family: Inter, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif">
          <div style="max-width: 392px; padding: 32px 24px; border-radius: 16px; background: #ffffff; color: #101318">
            <p style="margin: 0; font-size: 20px; font-weight: 700; color: #4551b5">Evenside</p>
            <h1 style="margin: 16px 0 24px; font-size: 26px; letter-spacing: -0.6px">Your sign-in code</h1>
            <p style="margin: 0; padding: 16px 0 16px 8px; border-radius: 12px; background: #eef1f6; font-size: 34px; font-weight: 700; letter-spacing: 8px">{{ code }}</p>
            <p style="margin: 24px 0 0; font-size: 16px; line-height: 24px; color: #202734">
              Enter it in the app within {{ lifetime_minutes }} minutes. It works once.
            </p>
            <p style="margin: 12px 0 0; font-size: 13px; line-height: 18px; color: #4b5563">
              If you didn’t ask for this code, ignore this email. No one can sign in without it.
            </p>
          </div>
          <p style="margin: 16px 0 0; font-size: 13px; line-height: 18px; color: #4b5563">
            Evenside is an independent app. It is not run by or tied to any government.
          </p>
        </td>
      </tr>
    </table>
  </body>
</html>
