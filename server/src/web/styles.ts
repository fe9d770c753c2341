/** The app's design tokens, and the rules that every page shares. */
export const BASE_STYLES = `
:root {
  color-scheme: light dark;
  --accent: #c2410c; --on-accent: #fff; --accent-tint: #fff3ec; --surface: #fff; --fill: #f3f4f6;
  --border: #e6e8eb; --text: #1a1f27; --secondary-text: #616b79; --star: #f5a100;
}
@media (prefers-color-scheme: dark) {
  :root {
    --accent: #ff8447; --on-accent: #1f0e05; --accent-tint: #33200f; --surface: #1b1d21; --fill: #2a2d32;
    --border: #32353b; --text: #eceef1; --secondary-text: #a0a7b1;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  display: flex; flex-direction: column; min-height: 100vh; max-width: 1120px; margin: 0 auto; padding: 0 20px;
  background: var(--surface); color: var(--text); font: 15px/22px system-ui, sans-serif; overflow-wrap: anywhere;
}
:lang(ko) { word-break: keep-all; }
main { flex: 1; }
h1 { font-size: 27px; line-height: 34px; font-weight: 800; letter-spacing: -0.6px; }
h2 { font-size: 18px; line-height: 24px; }
a { color: var(--accent); }
.site-header { display: flex; align-items: center; justify-content: space-between; gap: 12px; min-height: 68px; }
.brand { display: flex; flex: none; align-items: center; gap: 8px; font-size: 19px; font-weight: 800; letter-spacing: -0.4px; }
.button {
  display: inline-flex; align-items: center; justify-content: center; min-height: 44px; padding: 0 16px;
  border-radius: 14px; background: var(--accent); color: var(--on-accent); font-weight: 700; text-decoration: none;
}
.button.secondary { background: var(--fill); color: var(--text); }
.button:hover, .button:active { opacity: 0.85; }
.caption { color: var(--secondary-text); font-size: 13px; line-height: 18px; }
.notice { display: grid; gap: 12px; max-width: 420px; margin: 18vh auto; text-align: center; text-wrap: balance; }
.notice:lang(ja) > * { word-break: auto-phrase; }
.notice p { color: var(--secondary-text); }
.site-footer { display: flex; justify-content: center; margin-top: 32px; padding: 12px 0; border-top: 1px solid var(--border); }
.site-footer a { padding: 12px; color: var(--secondary-text); font-size: 13px; text-decoration: none; }
.site-footer a[aria-current] { color: var(--text); font-weight: 700; }
`;
