/** The app's look, for pages. The values are those of LOOK.md. */
import { html } from '../html';

export const STYLES = html`<style>
  :root {
    color-scheme: light dark;
    --brand: #6c3bff;
    --on-brand: #ffffff;
    --link: #4621c0;
    --tint: #f3eeff;
    --canvas: #f9f9fb;
    --surface: #ffffff;
    --sunken: #f2f2f7;
    --border: #e0e0ea;
    --ink: #111122;
    --secondary: #5a5a70;
    --good: #edfaf3;
    --on-good: #0d6639;
    --info: #eff6ff;
    --on-info: #1d4ed8;
    --warning: #fffbea;
    --on-warning: #b45309;
    --danger: #fff1f1;
    --on-danger: #b01515;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --brand: #ab91ff;
      --on-brand: #190a4a;
      --link: #d6c9ff;
      --tint: #261e47;
      --canvas: #101018;
      --surface: #1b1b27;
      --sunken: #292939;
      --border: #36364a;
      --ink: #f2f2f8;
      --secondary: #b1b1c5;
      --good: #122e22;
      --on-good: #7fe0ab;
      --info: #15264a;
      --on-info: #9dc1ff;
      --warning: #33270d;
      --on-warning: #fbcb62;
      --danger: #3b181d;
      --on-danger: #ffa6a6;
    }
  }
  * {
    box-sizing: border-box;
  }
  body {
    display: flex;
    flex-direction: column;
    min-height: 100vh;
    margin: 0;
    background: var(--canvas);
    color: var(--ink);
    font:
      16px/1.5 'Geist Variable',
      system-ui,
      sans-serif;
    overflow-wrap: break-word;
  }
  body > header {
    background: var(--surface);
  }
  .column {
    width: 100%;
    max-width: 720px;
    margin: 0 auto;
    padding: 0 16px;
  }
  .wide .column {
    max-width: 1120px;
  }
  main.column {
    flex: 1;
    padding-block: 24px 48px;
  }
  h1 {
    margin: 0 0 16px;
    font-size: 26px;
    line-height: 1.25;
    letter-spacing: -0.4px;
    text-wrap: balance;
  }
  h2 {
    margin: 28px 0 8px;
    font-size: 20px;
    font-weight: 600;
    line-height: 1.25;
    letter-spacing: -0.45px;
  }
  h3 {
    margin: 16px 0 4px;
    font-size: 17px;
    font-weight: 600;
  }
  p {
    margin: 0 0 12px;
  }
  a {
    color: var(--link);
  }
  img,
  svg {
    max-width: 100%;
  }
  :focus-visible {
    outline: 2px solid var(--link);
    outline-offset: 2px;
  }

  .row {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 8px 12px;
  }
  .spread {
    justify-content: space-between;
  }
  .grid {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(min(200px, 100%), 1fr));
    gap: 12px;
    margin: 12px 0;
  }
  .muted {
    color: var(--secondary);
    font-size: 14px;
  }
  .quote {
    white-space: pre-wrap;
    overflow-wrap: anywhere;
  }
  header .column,
  footer .column {
    padding-block: 8px;
  }
  nav.row {
    gap: 0 20px;
  }
  nav a,
  nav button,
  .brand {
    display: inline-flex;
    align-items: center;
    min-height: 44px;
    font-weight: 500;
    text-decoration: none;
  }
  nav a[aria-current] {
    color: var(--ink);
    font-weight: 700;
  }
  footer {
    border-top: 1px solid var(--border);
  }
  .brand {
    gap: 8px;
    color: var(--ink);
    font-size: 20px;
    font-weight: 700;
  }
  .brand svg {
    padding: 5px;
    border-radius: 8px;
    background: #6c3bff;
  }

  .card,
  .notice {
    margin: 12px 0;
    padding: 16px;
    border-radius: 16px;
  }
  .card {
    border: 1px solid var(--border);
    background: var(--surface);
  }
  .grid > .card {
    margin: 0;
  }
  .card > :first-child {
    margin-top: 0;
  }
  .card > :last-child {
    margin-bottom: 0;
  }
  .badge {
    display: inline-block;
    padding: 4px 8px;
    border-radius: 12px;
    background: var(--sunken);
    color: var(--secondary);
    font-size: 12px;
    font-weight: 500;
    line-height: 16px;
  }
  .lead {
    margin-bottom: 20px;
    color: var(--secondary);
    font-size: 18px;
  }
  .chips {
    gap: 8px;
    margin-top: 24px;
  }
  .chip {
    padding: 6px 14px;
    border: 1px solid var(--border);
    border-radius: 20px;
    background: var(--surface);
    font-size: 14px;
    font-weight: 500;
  }
  .tile {
    display: grid;
    place-items: center;
    width: 44px;
    height: 44px;
    border-radius: 12px;
    background: var(--tint);
    color: var(--link);
    font-size: 20px;
    font-weight: 700;
  }
  summary {
    padding: 10px 0;
    font-weight: 500;
    cursor: pointer;
  }
  details + details {
    border-top: 1px solid var(--border);
  }
  .tint {
    border-color: transparent;
    background: var(--tint);
  }
  .good {
    background: var(--good);
    color: var(--on-good);
  }
  .info {
    background: var(--info);
    color: var(--on-info);
  }
  .warning {
    background: var(--warning);
    color: var(--on-warning);
  }

  .scroll {
    overflow-x: auto;
  }
  table {
    width: 100%;
    border-collapse: collapse;
    font-size: 15px;
  }
  th,
  td {
    padding: 8px;
    border-bottom: 1px solid var(--border);
    text-align: left;
    vertical-align: top;
  }
  thead th {
    color: var(--secondary);
    font-size: 13px;
    font-weight: 500;
  }
</style>`;
