/* The colours are the app's, from src/theme/colors.ts. */
:root {
  color-scheme: light dark;
  --background: light-dark(#f2f4f7, #0c1117);
  --card: light-dark(#ffffff, #19212b);
  --divider: light-dark(#dde2e8, #2c3744);
  --text: light-dark(#12181f, #f2f5f8);
  --secondary-text: light-dark(#566270, #9ba8b6);
  --inverse-text: light-dark(#ffffff, #0c1117);
  --accent: light-dark(#0769a8, #6cc0fa);
  --highlight: light-dark(#eaf3f9, #1f3040);
  --gradient-start: light-dark(#0874b8, #0a4570);
  --gradient-end: light-dark(#04497a, #07243b);
  --error-text: light-dark(#9b1420, #ffa9ae);
}

* { box-sizing: border-box; margin: 0; }
body { background: var(--background); color: var(--text); font: 1rem/1.45 Barlow, system-ui, sans-serif; }
a { color: inherit; }
button, input, textarea { color: inherit; font: inherit; }
button { border: 0; cursor: pointer; font-weight: 600; }
h1 { font-size: 1.95rem; line-height: 1.25; }
h2, label { font-size: 1.05rem; font-weight: 700; }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }
.column { margin-inline: auto; max-width: 46rem; padding-inline: 16px; }
.secondary { color: var(--secondary-text); font-size: 0.875rem; }

header { background: linear-gradient(var(--gradient-start), var(--gradient-end)); color: white; padding: 12px 0 58px; }
header :focus-visible { outline-color: white; }
header nav { align-items: center; display: flex; gap: 12px; justify-content: space-between; margin-bottom: 16px; }
header button { background: rgb(0 0 0 / 22%); border-radius: 22px; min-height: 44px; padding: 0 18px; }
header button:hover { background: rgb(0 0 0 / 34%); }
header p a { display: inline-block; margin-block: -11px; padding-block: 11px; }
.brand { align-items: center; display: flex; font-weight: 700; gap: 8px; min-height: 44px; text-decoration: none; }
.brand svg { fill: none; stroke: currentColor; stroke-linecap: round; stroke-width: 2; width: 28px; }

main { display: flex; flex-direction: column; gap: 10px; margin-top: -38px; padding-bottom: 40px; }
.card {
  background: var(--card);
  border-radius: 18px;
  box-shadow: 0 2px 10px rgb(18 24 31 / 8%);
  display: flex;
  flex-direction: column;
  gap: 10px;
  overflow-wrap: anywhere;
  padding: 16px 18px;
  scroll-margin-top: 16rem;
  text-decoration: none;
}
a.card:hover { background: var(--highlight); }
.rider { border-bottom-left-radius: 6px; margin-right: 8%; }
.team { background: var(--highlight); border-bottom-right-radius: 6px; margin-left: 8%; }
.team h2 { color: var(--accent); }
.empty { align-items: center; padding-block: 44px; text-align: center; }
.row, .actions { align-items: center; display: flex; flex-wrap: wrap; gap: 8px 16px; justify-content: space-between; }
.text { overflow: hidden; white-space: pre-wrap; }
.preview { -webkit-box-orient: vertical; display: -webkit-box; -webkit-line-clamp: 3; white-space: normal; }

.chips { display: flex; flex-wrap: wrap; gap: 6px; }
.chip { background: var(--background); border-radius: 13px; color: var(--secondary-text); font-size: 0.8125rem; font-weight: 600; padding: 4px 10px; }
.success { background: light-dark(#ddf5e5, #10351f); color: light-dark(#0b5d33, #86e5ab); }
.warning { background: light-dark(#fff0cc, #3b2c08); color: light-dark(#6e4500, #ffd27a); }
.error { background: light-dark(#fde3e3, #43161a); border-radius: 12px; color: var(--error-text); font-weight: 600; padding: 10px 14px; }

input, textarea { background: var(--card); border: 1px solid var(--secondary-text); border-radius: 12px; padding: 11px 14px; width: 100%; }
textarea { resize: vertical; }
input:focus-visible, textarea:focus-visible { outline-offset: -1px; }
[aria-invalid] { border-color: var(--error-text); outline-color: var(--error-text); }
.primary {
  align-content: center;
  background: var(--accent);
  border-radius: 23px;
  color: var(--inverse-text);
  font-weight: 600;
  min-height: 46px;
  padding: 0 26px;
  text-decoration: none;
}
.primary:hover { filter: brightness(1.1); }
.primary:active { filter: brightness(0.9); }

.pagination { align-items: center; display: flex; gap: 16px; justify-content: center; margin-top: 8px; }
.pagination a { border: 1px solid var(--divider); border-radius: 23px; color: var(--accent); font-weight: 600; padding: 10px 22px; text-decoration: none; }
