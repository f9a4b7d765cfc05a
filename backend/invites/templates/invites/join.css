@font-face {
  font-family: 'Bricolage Grotesque';
  font-weight: 200 800;
  font-display: swap;
  src: url('/fonts/bricolage-grotesque.woff2') format('woff2');
}

@font-face {
  font-family: 'JetBrains Mono';
  font-weight: 500;
  font-display: swap;
  src: url('/fonts/jetbrains-mono.woff2') format('woff2');
}

:root {
  --background: #eef2f0;
  --surface: #ffffff;
  --text-primary: #18211d;
  --text-secondary: #5d6762;
  --accent: #087c56;
  --on-accent: #ffffff;
  --accent-text: #0a6f4d;
  --monospace: 'JetBrains Mono', ui-monospace, monospace;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #14171a;
    --surface: #1b2023;
    --text-primary: #eef1f0;
    --text-secondary: #a2aba7;
    --accent: #3fc48f;
    --on-accent: #06251a;
    --accent-text: #5fd3a3;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  background: var(--background);
  color: var(--text-secondary);
  font-family: 'Bricolage Grotesque', system-ui, sans-serif;
  line-height: 1.375;
}

main {
  max-width: 430px;
  margin: 0 auto;
  padding: clamp(24px, 8vh, 120px) 16px 32px;
}

h1,
h2,
strong,
.brand,
.code {
  color: var(--text-primary);
}

h1 {
  margin: 32px 0 8px;
  font-size: 2rem;
  line-height: 1.125;
  letter-spacing: -0.9px;
}

h1 span {
  color: var(--accent);
}

h2 {
  font-size: 1.0625rem;
}

a {
  color: var(--accent-text);
  font-weight: 600;
}

a:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 3px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  font-size: 1.375rem;
  font-weight: 700;
  letter-spacing: -0.4px;
}

.card {
  margin-top: 24px;
  padding: 24px 16px 16px;
  border-radius: 22px;
  background: var(--surface);
  box-shadow: 0 2px 6px rgb(0 0 0 / 6%);
  text-align: center;
}

.label {
  color: var(--accent-text);
  font: 500 0.75rem/1rem var(--monospace);
}

.code {
  margin-top: 12px;
  font: 500 2.25rem/1.2 var(--monospace);
  letter-spacing: 2px;
  -webkit-user-select: all;
  user-select: all;
}

.button {
  display: block;
  margin-top: 24px;
  padding: 15px 24px;
  border-radius: 999px;
  background: var(--accent);
  color: var(--on-accent);
  text-align: center;
  text-decoration: none;
}

.button:active {
  transform: scale(0.98);
}

.help {
  margin: 32px 4px 0;
}

.help li {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  counter-increment: step;
}

.help li:first-child {
  margin-top: 8px;
}

.help li::before {
  content: counter(step);
  flex: 0 0 2rem;
  border-radius: 50%;
  background: var(--surface);
  color: var(--accent-text);
  font: 500 0.8125rem/2rem var(--monospace);
  text-align: center;
}

.help a {
  padding: 12px 0;
}
