/** Draws a letter as text and as HTML. Styles are inline because mail programs drop style sheets. */
import { singleSpaced } from '@racord/domain/visible-text';

import { html, type Html } from '../platform/html';
import type { Mail } from '../platform/mail';
import type { Block, Letter } from './letter';
import { withoutLinks } from './without-links';

const STYLES = {
  page: 'margin:0;background:#f9f9fb;color:#111122;font:16px/1.5 system-ui,sans-serif',
  column: 'max-width:560px;margin:0 auto;padding:24px 16px;overflow-wrap:anywhere',
  brand: 'margin:0;color:#6c3bff;font-size:20px;font-weight:700',
  card: 'margin:12px 0;padding:8px 16px;border:1px solid #e0e0ea;border-radius:16px;background:#ffffff',
  paragraph: 'margin:8px 0',
  title: 'margin:8px 0;font-size:18px;font-weight:700',
  note: 'margin:8px 0;color:#5a5a70;font-size:14px',
  quote: 'margin:8px 0;padding-left:12px;border-left:3px solid #e0e0ea',
  code: 'margin:16px 0;font-size:32px;font-weight:700;letter-spacing:6px',
  button:
    'display:inline-block;margin:8px 0;padding:13px 20px;border-radius:12px;background:#6c3bff;color:#ffffff;font-weight:600;text-decoration:none',
  link: 'color:#4621c0;font-size:14px',
};

interface Drawn {
  text: string;
  markup: Html;
}

function paragraph(text: string, style: string): Drawn {
  const lines = text.split('\n').map((line, place) => html`${place > 0 && html`<br />`}${line}`);
  return { text, markup: html`<p style="${style}">${lines}</p>` };
}

function anchor(words: string, url: string, style: string): Drawn {
  const label = withoutLinks(words);
  return {
    text: `${label}: ${url}`,
    markup: html`<div><a href="${url}" style="${style}">${label}</a></div>`,
  };
}

function draw(block: Block): Drawn {
  if (typeof block === 'string') return paragraph(withoutLinks(block), STYLES.paragraph);
  if ('title' in block) return paragraph(oneLine(block.title), STYLES.title);
  if ('note' in block) return paragraph(withoutLinks(block.note), STYLES.note);
  if ('quote' in block) return paragraph(oneLine(block.quote), STYLES.quote);
  if ('code' in block) return paragraph(block.code, STYLES.code);
  if ('verbatim' in block) return paragraph(block.verbatim, STYLES.paragraph);
  if ('button' in block) return anchor(block.button, block.url, STYLES.button);
  if ('link' in block) return anchor(block.link, block.url, STYLES.link);
  const { text, markup } = drawAll(block.card, '\n');
  return { text, markup: html`<div style="${STYLES.card}">${markup}</div>` };
}

function drawAll(blocks: Block[], separator: string): Drawn {
  const drawn = blocks.map(draw);
  return {
    text: drawn.map(({ text }) => text).join(separator),
    markup: html`${drawn.map(({ markup }) => markup)}`,
  };
}

/** On one line, a user's words cannot pose as another part of the message. */
export const oneLine = (text: string): string => singleSpaced(withoutLinks(text));

export function render({
  language,
  subject,
  heading = subject,
  body,
  ...envelope
}: Letter): Omit<Mail, 'id'> {
  const title = oneLine(heading);
  const { text, markup } = drawAll(body, '\n\n');
  return {
    ...envelope,
    subject: oneLine(subject),
    text: `${title}\n\n${text}\n`,
    html: html`<!doctype html>
      <html lang="${language}">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <title>${title}</title>
        </head>
        <body style="${STYLES.page}">
          <div style="${STYLES.column}">
            <p style="${STYLES.brand}">Racord</p>
            <h1 style="font-size:22px">${title}</h1>
            ${markup}
          </div>
        </body>
      </html>`.markup,
  };
}
