import { html } from '../platform/html';

export const CONSOLE_STYLES = html`<style>
  main {
    display: flex;
    flex-direction: column;
  }
  main > .tabs {
    order: -1;
    margin: -8px 0 24px;
  }
  .tabs {
    display: flex;
    flex-wrap: wrap;
    width: fit-content;
    margin: 24px 0 12px;
    padding: 4px;
    border-radius: 12px;
    background: var(--sunken);
  }
  .tabs a {
    padding: 0 clamp(8px, 3vw, 20px);
    border-radius: 8px;
    color: var(--secondary);
    font-size: 15px;
  }
  .tabs a[aria-current] {
    background: var(--surface);
  }
  .link {
    display: inline-flex;
    align-items: center;
    min-width: 44px;
    min-height: 44px;
    padding: 0;
    border: 0;
    background: none;
    color: var(--link);
    font: inherit;
    font-weight: 500;
    text-decoration: none;
    cursor: pointer;
  }
  .narrow {
    max-width: 688px;
  }
  .cards {
    grid-template-columns: repeat(auto-fill, minmax(min(340px, 100%), 1fr));
  }

  .card p {
    margin-bottom: 8px;
    overflow-wrap: anywhere;
  }
  @media (width < 480px) {
    .actions > * {
      flex: auto;
    }
  }
  .excerpt {
    display: -webkit-box;
    overflow: hidden;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 3;
  }
  .said {
    padding-left: 12px;
    border-left: 3px solid var(--brand);
  }
  .photo {
    display: flex;
    flex-direction: column;
    font-size: 14px;
  }
  .photo img {
    display: block;
    border-radius: 8px;
    object-fit: cover;
  }
  fieldset {
    min-width: 0;
    margin: 0 0 16px;
    padding: 0;
    border: 0;
  }
  legend {
    font-weight: 500;
  }
  .choice {
    display: flex;
    align-items: center;
    gap: 12px;
    padding: 8px 0;
    overflow-wrap: anywhere;
  }
  .choice input {
    flex: none;
    width: 24px;
    height: 24px;
    accent-color: var(--brand);
  }

  .figure {
    font-size: 24px;
    font-weight: 600;
  }
  .chart {
    display: flex;
    gap: 3px;
    height: 180px;
    border-block: 1px solid var(--border);
  }
  .chart > div {
    display: flex;
    flex: 1;
    flex-direction: column-reverse;
  }
  .answered {
    background: var(--brand);
  }
  .unanswered {
    background: #f59e0b;
  }
  .key {
    display: inline-block;
    width: 12px;
    height: 12px;
    border-radius: 3px;
  }
  .counts td {
    white-space: nowrap;
    font-variant-numeric: tabular-nums;
  }
  .counts tr > :first-child {
    position: sticky;
    left: 0;
    background: var(--surface);
    font-weight: 500;
  }
</style>`;
