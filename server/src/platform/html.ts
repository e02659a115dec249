/** HTML in which every interpolated string stays text. */
import type { Language } from '@racord/domain/wording/languages';
import escapeHtml from 'escape-html';

export interface Html {
  markup: string;
}

/** As in JSX, `false`, null and undefined draw nothing. */
export type Content = string | number | Html | false | null | undefined | Content[];

function markupOf(content: Content): string {
  if (Array.isArray(content)) return content.map(markupOf).join('');
  if (typeof content === 'string' || typeof content === 'number') return escapeHtml(`${content}`);
  return content ? content.markup : '';
}

export function html(template: TemplateStringsArray, ...values: Content[]): Html {
  return { markup: String.raw({ raw: template }, ...values.map(markupOf)) };
}

/** Styles are inline because mail programs drop style sheets. */
export const BUTTON_STYLE =
  'display:inline-block;padding:13px 20px;border:0;border-radius:12px;background:#6c3bff;color:#ffffff;font:inherit;font-weight:600;text-decoration:none';

export function card(content: Html): Html {
  return html`<div
    style="margin:12px 0;padding:16px;border:1px solid #e0e0ea;border-radius:16px;background:#ffffff"
  >
    ${content}
  </div>`;
}

/** The frame of every e-mail. */
export function htmlDocument(language: Language, title: string, body: Html, head = html``): string {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Racord</title>
        ${head}
      </head>
      <body style="margin:0;background:#f9f9fb;color:#111122;font:16px/1.5 system-ui,sans-serif">
        <main style="max-width:560px;margin:0 auto;padding:24px 16px;overflow-wrap:anywhere">
          <p style="margin:0;color:#6c3bff;font-size:20px;font-weight:700">Racord</p>
          <h1 style="font-size:22px">${title}</h1>
          ${body}
        </main>
      </body>
    </html>`.markup;
}
