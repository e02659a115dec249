/** Everything that the operator can decide: what the form shows, and what carries it out. */
import type { Language } from '@racord/domain/wording/languages';
import sql from 'sql-template-tag';

import { erasePerson, exportPerson } from '../moderation/data-requests';
import {
  dismissFlag,
  type Flag,
  removeFlaggedReviews,
  selectFlags,
  suspendGroup,
} from '../moderation/flags';
import type { Ruling } from '../moderation/record-decision';
import { readPhotoOwner, readRemovable, removePhoto, removeWriting } from '../moderation/removals';
import { answerReport, selectReports, type StoredReport } from '../moderation/reports';
import { liftSuspension, suspend } from '../moderation/suspensions';
import { html, type Html } from '../platform/html';
import type { Scope } from '../platform/services';
import { flagSummary } from './flag';
import { type ActionName, contentCard, photo } from './parts';
import { personCard, suspensionSummary } from './people';
import {
  listFlagged,
  type Person,
  selectPeople,
  selectSuspensions,
  type StoredSuspension,
} from './people-queries';
import { complaint } from './report';
import type { View } from './view';

/** What a decision is about to be taken on. */
export interface Matter {
  preview: Html;
  /** The page that shows it. */
  path: string;
  /** That of whoever will read the reason. */
  language?: Language | null;
  /** The people to choose among. */
  group?: Person[];
}

export interface Action {
  /** A 404 if it is gone or decided. */
  find: (view: View, id: string) => Promise<Matter>;
  /** Who reads the reason. An author, who has broken a rule, is also told which. */
  reader: keyof View['words']['decide']['readers'];
  /** What it gives is downloaded. */
  run: (scope: Scope, ruling: Ruling, id: string, chosenIds: string[]) => Promise<unknown>;
  /** Afterwards there is nothing more to do on the matter's own page. */
  returnsToQueue?: boolean;
}

async function ofPerson(
  { scope }: View,
  id: string | null | undefined,
  preview: Html,
): Promise<Matter> {
  const person = await scope.db.first<Person>(selectPeople(sql`id = ${id}`));
  return { preview, path: person ? `/people/${person.id}` : '/people', language: person?.language };
}

const findPerson: Action['find'] = async (view, id) =>
  ofPerson(
    view,
    id,
    personCard(view, await view.scope.db.one<Person>(selectPeople(sql`id = ${id}`))),
  );

const findReport: Action['find'] = async (view, id) => {
  const report = await view.scope.db.one<StoredReport>(
    selectReports(sql`id = ${id} AND decision_id IS NULL`),
  );
  return {
    preview: complaint(view, report),
    path: `/reports/${id}`,
    language: report.reporterLanguage,
  };
};

const findFlag: Action['find'] = async (view, id) => ({
  preview: flagSummary(view, await view.scope.db.one<Flag>(selectFlags(sql`id = ${id}`))),
  path: `/flags/${id}`,
});

const answer = (action: 'dismiss' | 'resolve'): Action => ({
  find: findReport,
  reader: 'reporter',
  run: (scope, ruling, id) => answerReport(scope, action, ruling, id),
  returnsToQueue: true,
});

export const ACTIONS: Record<ActionName, Action> = {
  dismiss: answer('dismiss'),
  resolve: answer('resolve'),
  remove: {
    async find(view, id) {
      const { authorId, content } = await readRemovable(view.scope, id);
      return ofPerson(view, authorId, contentCard(view, content));
    },
    reader: 'author',
    run: removeWriting,
  },
  'remove-photo': {
    async find(view, id) {
      const { ownerId } = await readPhotoOwner(view.scope, id);
      return ofPerson(view, ownerId, html`<div class="card">${photo(view, id)}</div>`);
    },
    reader: 'author',
    run: removePhoto,
  },
  suspend: { find: findPerson, reader: 'author', run: suspend },
  lift: {
    async find(view, id) {
      const suspension = await view.scope.db.one<StoredSuspension>(
        selectSuspensions(sql`id = ${id}`),
      );
      return ofPerson(view, suspension.people[0]?.id, suspensionSummary(view, suspension));
    },
    reader: 'person',
    run: liftSuspension,
  },
  export: { find: findPerson, reader: 'person', run: exportPerson },
  erase: { find: findPerson, reader: 'person', run: erasePerson, returnsToQueue: true },
  'dismiss-flag': { find: findFlag, reader: 'nobody', run: dismissFlag, returnsToQueue: true },
  'suspend-group': {
    find: async (view, id) => ({
      ...(await findFlag(view, id)),
      group: (await listFlagged(view.scope, id)).filter(({ suspensionId }) => !suspensionId),
    }),
    reader: 'author',
    run: suspendGroup,
    returnsToQueue: true,
  },
  'remove-reviews': {
    find: findFlag,
    reader: 'author',
    run: removeFlaggedReviews,
    returnsToQueue: true,
  },
};
