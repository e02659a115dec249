import { CATEGORIES } from '@racord/domain/categories';
import { allCounties } from '@racord/domain/places/register';
import { WORDS } from '@racord/domain/wording/languages';

import { mailBacklog } from '../mail/outbox';
import { canStorePhotos } from '../photos/files';
import { type Content, html, type Html } from '../platform/html';
import type { Routes } from '../platform/routes';
import {
  type Day,
  type Overview,
  OVERVIEW_DAYS,
  readOverview,
  sum,
  type Tally,
  total,
} from './overview-queries';
import { badge } from './parts';
import { sendConsolePage, type View, viewOf } from './view';

const LATE_MAIL_SECONDS = 300;

const tile = (label: string, figure: Content, note: Content): Html =>
  html`<div class="card">
    <p class="muted">${label}</p>
    <p class="figure">${figure}</p>
    <p class="muted">${note}</p>
  </div>`;

async function tiles(view: View, days: Day[]): Promise<Html> {
  const { scope } = view;
  const words = view.words.overview;
  const { waiting, oldestSeconds, lastError } = await mailBacklog(scope);
  const mailNote =
    lastError || oldestSeconds > LATE_MAIL_SECONDS
      ? html`${badge(words.mailLate, 'danger')} ${words.oldestMail}:
        ${Math.ceil(oldestSeconds / 60)} min. ${lastError}`
      : badge(words.mailFlows, 'good');
  const requests = sum(days.map((day) => day.requests));
  const answered = sum(days.map((day) => day.answered));
  return html`<div class="grid">
    ${tile(words.answeredShare, requests > 0 ? `${Math.round((100 * answered) / requests)}%` : '–', `${answered} / ${requests}`)}
    ${tile(words.mail, waiting, mailNote)}
    ${
      (await canStorePhotos(scope.config))
        ? tile(words.photos, words.photosStored, badge(words.justTried, 'good'))
        : tile(words.photos, words.photosFail, badge(words.photosAdvice, 'danger'))
    }
  </div>`;
}

/** It can take the focus, so that a keyboard can scroll it. */
function table(label: string, headings: string[], rows: Content[][]): Html {
  const lines = rows.map(
    ([name, ...cells]) =>
      html`<tr>
        <th scope="row">${name}</th>
        ${cells.map((cell) => html`<td>${cell}</td>`)}
      </tr>`,
  );
  return html`<div class="scroll" role="region" tabindex="0" aria-label="${label}">
    <table class="counts">
      <thead>
        <tr>
          ${headings.map((heading) => html`<th scope="col">${heading}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${lines}
      </tbody>
    </table>
  </div>`;
}

function chart(view: View, days: Day[]): Html {
  const words = view.words.overview;
  const title = words.chart(OVERVIEW_DAYS);
  const most = Math.max(1, ...days.map(({ requests }) => requests));
  const named = days.map((day) => ({ ...day, name: view.formats.day(day.start, view.scope.now) }));
  const bars = named.map(
    ({ name, requests, answered }) =>
      html`<div title="${name}: ${answered} / ${requests}">
        <div class="answered" style="height: ${(100 * answered) / most}%"></div>
        <div class="unanswered" style="height: ${(100 * (requests - answered)) / most}%"></div>
      </div>`,
  );
  const figures = named.map(({ name, requests, answered }) => [name, requests, answered]);
  return html`<h2>${title}</h2>
    <div class="card">
      <div class="row spread muted">
        <span>${most}</span>
        <span class="row">
          <span><span class="key answered"></span> ${words.answered}</span>
          <span><span class="key unanswered"></span> ${words.unanswered}</span>
        </span>
      </div>
      <div class="chart" role="img" aria-label="${title}">${bars}</div>
      <div class="row spread muted">
        <span>${named[0]?.name}</span><span>${named.at(-1)?.name}</span>
      </div>
      <details>
        <summary>${words.figures}</summary>
        ${table(words.figures, [words.day, words.requests, words.answered], figures.reverse())}
      </details>
    </div>`;
}

/** The counties with the most unanswered requests come first. */
function recruiting(view: View, { installers, unanswered }: Overview): Html {
  const words = view.words.overview;
  const counties = allCounties().map(({ code, name }) => {
    const byCategory = (tallies: Tally[]): number[] => {
      const local = tallies.filter(({ countyCode }) => countyCode === code);
      return CATEGORIES.map((category) =>
        total(local.filter((tally) => tally.category === category)),
      );
    };
    return { name, published: byCategory(installers), missed: byCategory(unanswered) };
  });
  const rows = counties
    .sort((one, other) => sum(other.missed) - sum(one.missed))
    .map(({ name, published, missed }) => [
      name,
      ...missed.map(
        (count, place) =>
          html`${published[place]}
          ${count > 0 && badge(`${count} ${words.unanswered.toLowerCase()}`, 'warning')}`,
      ),
    ]);
  const categories = CATEGORIES.map((category) => WORDS[view.language].category[category]);
  return html`<h2>${words.recruit}</h2>
    <p class="muted">${words.recruitHint}</p>
    <div class="card">${table(words.recruit, [words.county, ...categories], rows)}</div>`;
}

export const overviewRoutes: Routes = async (app) => {
  app.get('/overview', async (_request, reply) => {
    const view = viewOf(reply);
    const overview = await readOverview(view.scope);
    return sendConsolePage(view, 'overview', view.words.nav.overview, [
      await tiles(view, overview.days),
      chart(view, overview.days),
      recruiting(view, overview),
    ]);
  });
};
