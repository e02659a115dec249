import { html } from '../html';

export const FORM_STYLES = html`<style>
  .button {
    display: inline-flex;
    align-items: center;
    justify-content: center;
    min-height: 48px;
    padding: 8px 20px;
    border: 0;
    border-radius: 12px;
    background: var(--brand);
    color: var(--on-brand);
    font: inherit;
    font-size: 17px;
    font-weight: 500;
    text-decoration: none;
    cursor: pointer;
  }
  .button:active {
    opacity: 0.9;
  }
  .button.secondary {
    background: var(--sunken);
    color: var(--link);
  }
  .danger {
    background: var(--danger);
    color: var(--on-danger);
  }
  .button.danger {
    background: #b01515;
    color: #ffffff;
  }

  .field {
    margin: 0 0 16px;
  }
  .field label {
    display: block;
    margin-bottom: 6px;
    font-weight: 500;
  }
  .field p {
    margin: 6px 0 0;
  }
  .field :is(input, select, textarea) {
    width: 100%;
    min-height: 48px;
    padding: 11px 12px;
    border: 1px solid var(--border);
    border-radius: 8px;
    background: var(--surface);
    color: inherit;
    font: inherit;
  }
  .field textarea {
    min-height: 125px;
    resize: vertical;
  }
  .field [aria-invalid='true'] {
    border-color: var(--on-danger);
  }
  .field:has([type='checkbox']) {
    display: grid;
    grid-template-columns: 24px 1fr;
    column-gap: 12px;
  }
  .field:has([type='checkbox']) :is(label, p) {
    grid-column: 2;
    font-weight: 400;
  }
  .field input[type='checkbox'] {
    grid-area: 1 / 1;
    height: 24px;
    min-height: 0;
    margin: 0;
    accent-color: var(--brand);
  }
  .error {
    color: var(--on-danger);
    font-size: 14px;
  }
</style>`;
