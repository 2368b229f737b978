{# Tables and inline styles, because mail clients drop style sheets and SVG. #}<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Sign in to Leadoff</title>
</head>
<body style="margin: 0; padding: 24px 16px; background: #F4F6F9;">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
         style="max-width: 480px; color: #111827; font: 16px/24px -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;">
    <tr>
      <td style="padding: 22px 28px; border-bottom: 4px solid #F5A623; border-radius: 16px 16px 0 0; background: #0B1F3A; color: #FFFFFF; font-size: 22px; font-weight: 800; letter-spacing: 1px;">
        <span aria-hidden="true" style="color: #F5A623;">&#9670;</span>&nbsp;LEADOFF
      </td>
    </tr>
    <tr>
      <td style="padding: 28px; border: 1px solid #E3E8EF; border-top: 0; border-radius: 0 0 16px 16px; background: #FFFFFF;">
        <h1 style="margin: 0 0 8px; font-size: 24px; line-height: 30px;">Sign in to Leadoff</h1>
        <p style="margin: 0 0 20px; color: #566173;">Tap this on the phone with the app.</p>
        <a href="{{ link }}"
           style="display: block; padding: 14px; border-radius: 14px; background: #0B1F3A; color: #FFFFFF; font-weight: 600; text-align: center; text-decoration: none;">Sign in</a>
        <p style="margin: 28px 0 12px; color: #566173;">Reading this on another device? Enter this code in the app:</p>
        <p style="margin: 0; padding: 16px 8px; border-radius: 12px; background: #E6EDF5; color: #0B1F3A; font: 700 28px/32px Menlo, Consolas, monospace; letter-spacing: 5px; text-align: center;">{{ code }}</p>
        <p style="margin: 20px 0 0; color: #566173; font-size: 14px; line-height: 20px;">
          The link and the code work once and expire in {{ lifetime_minutes }} minutes. Don’t share them with anyone.
        </p>
      </td>
    </tr>
    <tr>
      <td style="padding: 16px 28px; color: #566173; font-size: 13px; line-height: 18px; text-align: center; word-break: break-word;">
        Sent to {{ email }}. If you didn’t ask to sign in, you can ignore this email.
      </td>
    </tr>
  </table>
</body>
</html>
