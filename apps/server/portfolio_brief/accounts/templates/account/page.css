:root {
  --background: #fff;
  --fill: #ebeef4;
  --text: #12172a;
  --secondary: #565e75;
  --primary: #2351dc;
  --link: #2351dc;
  --link-background: #e9eefd;
  --danger: #c62a36;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #161b2d;
    --fill: #232a41;
    --text: #f1f3fa;
    --secondary: #9ca5bf;
    --primary: #3a66ee;
    --link: #8fabff;
    --link-background: #1b2753;
    --danger: #ff7a85;
  }
}

* {
  box-sizing: border-box;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  max-width: 430px;
  margin: 0 auto;
  padding: 40px 24px 24px;
  background: var(--background);
  color: var(--text);
  font: 15px/22px Pretendard, system-ui, sans-serif;
  word-break: keep-all;
  overflow-wrap: anywhere;
}

main {
  flex: 1;
}

h1 {
  margin: 24px 0 8px;
  font-size: 28px;
  line-height: 34px;
  letter-spacing: -0.02em;
}

p {
  margin: 0;
  color: var(--secondary);
}

strong {
  display: block;
  color: var(--text);
}

label {
  display: block;
  margin: 24px 0 8px;
  color: var(--secondary);
  font-size: 13px;
  font-weight: 600;
}

input,
button {
  width: 100%;
  min-height: 52px;
  color: inherit;
  font: inherit;
  font-size: 17px;
}

input {
  padding: 0 16px;
  border: 1.5px solid transparent;
  border-radius: 12px;
  outline: none;
  background: var(--fill);
}

input:focus {
  border-color: var(--link);
}

input[aria-invalid] {
  border-color: var(--danger);
}

#code {
  font-size: 22px;
  font-variant-numeric: tabular-nums;
  letter-spacing: 0.2em;
}

#error {
  margin-top: 8px;
  color: var(--danger);
  font-size: 13px;
}

button {
  margin-top: 16px;
  border: 0;
  border-radius: 26px;
  background: var(--primary);
  color: #fff;
  font-weight: 600;
}

button.secondary {
  background: var(--link-background);
  color: var(--link);
}

button:active,
a:active {
  opacity: 0.7;
}

a {
  display: block;
  margin-top: 8px;
  padding: 12px 0;
  color: var(--link);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}

footer {
  padding-top: 24px;
  color: var(--secondary);
  font-size: 13px;
  text-align: center;
}
