<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #f3f5f9; font: 15px/22px system-ui, sans-serif; color: #12172a">
    <div style="max-width: 420px; margin: 0 auto; padding: 24px; border-radius: 16px; background: #fff">
      <p style="margin: 0 0 16px; font-size: 17px; font-weight: 700; color: #2351dc">Portfolio Brief</p>
      <p style="margin: 0">{{ copy.mail_intro }}</p>
      <p style="margin: 16px 0; padding: 16px; border-radius: 12px; background: #e9eefd; font-size: 28px; font-weight: 700; letter-spacing: 4px; text-align: center">{{ code }}</p>
      <p style="margin: 0; font-size: 13px; color: #565e75">{{ copy.mail_footer }}</p>
    </div>
  </body>
</html>
