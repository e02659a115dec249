/** What pages are built from, besides the classes in `styles.ts`. */
import { type Content, html, type Html } from '../html';

export type Tone = 'good' | 'info' | 'warning' | 'danger';

export function notice(tone: Tone, content: Content): Html {
  return html`<p class="notice ${tone}" role="${tone === 'danger' ? 'alert' : 'status'}">
    ${content}
  </p>`;
}

export const hiddenField = (name: string, value: string): Html =>
  html`<input type="hidden" name="${name}" value="${value}" />`;

interface Field {
  name: string;
  label: string;
  /** Needed only where several forms on a page use one name. */
  id?: string;
  value?: string;
  hint?: string;
  error?: string;
  /** Such as html`type="email" required`. */
  attributes?: Html;
}

function labelled(field: Field, control: (attributes: Html) => Html): Html {
  const { name, id = name, label, hint, error, attributes } = field;
  const note = error ?? hint;
  const described = note && html`aria-describedby="${id}-note"`;
  return html`<div class="field">
    <label for="${id}">${label}</label>
    ${control(html`id="${id}" name="${name}" aria-invalid="${String(Boolean(error))}" ${described} ${attributes}`)}
    ${note && html`<p id="${id}-note" class="${error ? 'error' : 'muted'}">${note}</p>`}
  </div>`;
}

export function inputField(field: Field): Html {
  return labelled(field, (attributes) => html`<input ${attributes} value="${field.value}" />`);
}

export function textAreaField(field: Field): Html {
  return labelled(field, (attributes) => html`<textarea ${attributes}>${field.value}</textarea>`);
}

export function checkboxField(field: Field): Html {
  return labelled(
    field,
    (attributes) => html`<input type="checkbox" ${attributes} ${field.value && 'checked'} />`,
  );
}

/** `options` gives each value its label. */
export function selectField(field: Field, options: Record<string, string>): Html {
  const choices = Object.entries(options).map(
    ([value, label]) =>
      html`<option value="${value}" ${value === field.value && 'selected'}>${label}</option>`,
  );
  return labelled(
    field,
    (attributes) =>
      html`<select ${attributes}>
        ${choices}
      </select>`,
  );
}
