<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sample Securities</title>
    <style>
      * { box-sizing: border-box; }
      body { margin: 0; min-height: 100vh; display: flex; flex-direction: column; background: #fff; color: #14231f; font: 15px/1.45 system-ui, sans-serif; }
      header { display: flex; align-items: center; gap: 10px; padding: 16px 20px; background: #0d3b32; color: #fff; font: 600 18px Georgia, serif; }
      form { flex: 1; display: flex; flex-direction: column; width: 100%; max-width: 440px; margin: 0 auto; padding: 24px 20px 16px; }
      h1 { margin: 0 0 8px; font: 600 24px/1.25 Georgia, serif; }
      p { margin: 0; color: #4d5f59; }
      fieldset { margin: 20px 0; padding: 0; border: 0; }
      legend { padding: 0; font-weight: 600; }
      label { display: flex; align-items: center; gap: 12px; margin-top: 8px; padding: 14px; border: 1px solid #cfdad6; border-radius: 6px; }
      label span { margin-left: auto; color: #4d5f59; }
      input { width: 20px; height: 20px; margin: 0; accent-color: #0d3b32; }
      ul { margin: 4px 0 24px; padding-left: 20px; color: #4d5f59; }
      button { min-height: 48px; margin-top: 8px; border: 1px solid #0d3b32; border-radius: 6px; background: #fff; color: #0d3b32; font: 600 16px system-ui, sans-serif; }
      button[value='allow'] { margin-top: auto; background: #0d3b32; color: #fff; }
      small { margin-top: 12px; color: #4d5f59; text-align: center; }
    </style>
  </head>
  <body>
    <header>
      <svg width="24" height="24" viewBox="0 0 24 24" aria-hidden="true">
        <path d="M12 2 22 12 12 22 2 12Z" fill="none" stroke="#e3c16f" stroke-width="2" />
        <path d="m12 8 4 4-4 4-4-4Z" fill="#e3c16f" />
      </svg>
      Sample Securities
    </header>
    <form method="post">
      <h1>Share your accounts with Portfolio Brief?</h1>
      <p>You can withdraw this permission at any time.</p>
      <fieldset>
        <legend>Accounts</legend>
        {% for account in accounts %}
        <label>
          <input type="checkbox" name="account" value="{{ account.accountId }}" checked />
          {{ account.productName }} <span>···· {{ account.accountNumberDisplay }}</span>
        </label>
        {% endfor %}
      </fieldset>
      <strong>Portfolio Brief will be able to</strong>
      <ul>
        <li>See your positions and what you paid</li>
        <li>See your cash balances</li>
      </ul>
      <button name="decision" value="allow">Allow</button>
      <button name="decision" value="deny">Deny</button>
      <small>A simulated brokerage for development.</small>
    </form>
  </body>
</html>
