/** HTML in which every interpolated string stays text. */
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
