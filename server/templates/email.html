<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ subject }}</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #F5F4EE; color: #17241C; font-family: Manrope, Helvetica, Arial, sans-serif">
    <div style="max-width: 520px; margin: 0 auto">
      <p style="margin: 0 8px 16px; font-size: 21px; font-weight: 700; letter-spacing: -0.6px">wildweek</p>
      <div style="padding: 24px; border-top: 6px solid #C8EB5B; border-radius: 24px; background: #FFFFFF">
        <h1 style="margin: 0; font-size: 22px; line-height: 28px">{{ subject }}</h1>
        {%- for paragraph in body.trim().split("\n\n") %}
        <p style="margin: 16px 0 0; color: #3D4840; font-size: 16px; line-height: 24px; white-space: pre-line">{{ paragraph }}</p>
        {%- endfor %}
      </div>
    </div>
  </body>
</html>
