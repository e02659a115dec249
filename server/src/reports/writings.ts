/** The four kinds of thing that people write for others to read, in one shape. */
import type { Subject } from '@racord/domain/schemas/trust';
import sql, { join, type Sql } from 'sql-template-tag';

import type { Sequenced } from '../platform/paging';
import type { Scope } from '../platform/services';

/** What others can read of it. A request's address and contact are not among that. */
export interface Content {
  /** The installer's name, also for a review, or else the request's title. */
  title: string;
  /** Its place, price, stars, company or phone number. */
  facts: string;
  text: string;
  photoIds: string[];
}

export interface Writing extends Sequenced {
  subject: Subject;
  id: string;
  authorId: string | null;
  content: Content;
  createdAt: string;
  /** False for a profile, and for what has been emptied already. */
  isRemovable: boolean;
}

const SOURCES: Record<Subject, Sql> = {
  request: sql`
    SELECT id, seq, created_at, client_id AS author_id, title <> '' AS removable,
      title, concat_ws(', ', locality, city) AS facts, description AS text,
      ARRAY(SELECT photo_id FROM request_photos WHERE request_id = r.id ORDER BY sort_order) AS photo_ids
    FROM requests r`,
  application: sql`
    SELECT a.id, a.seq, a.created_at, installer_id AS author_id, message <> '' OR a.status = 'pending' AS removable,
      title, concat(price_estimate_ron || ' lei') AS facts, message AS text, '{}'::uuid[] AS photo_ids
    FROM applications a JOIN requests r ON r.id = request_id`,
  installer: sql`
    SELECT id, 0 AS seq, p.created_at, id AS author_id, false AS removable,
      display_name AS title, concat_ws(' · ', company_name, phone, city) AS facts, description AS text,
      array_remove(ARRAY[photo_id], NULL) AS photo_ids
    FROM installers JOIN profiles p USING (id)`,
  review: sql`
    SELECT v.id, v.seq, v.created_at, client_id AS author_id, installer_id AS reviewed_id, true AS removable,
      display_name AS title, repeat('★', stars) || repeat('☆', 5 - stars) AS facts, concat(comment) AS text,
      '{}'::uuid[] AS photo_ids
    FROM reviews v JOIN profiles p ON p.id = installer_id`,
};

/** `selection` is a WHERE over the subject's source, as `w`. */
export function selectWritings(subject: Subject, selection: Sql): Sql {
  return sql`
    SELECT ${subject}::text AS subject, id, seq, created_at AS "createdAt", author_id AS "authorId",
      removable AS "isRemovable",
      jsonb_build_object('title', title, 'facts', facts, 'text', text, 'photoIds', photo_ids) AS content
    FROM (${SOURCES[subject]}) w WHERE ${selection}`;
}

/** Ids are random, so one tells its own kind. */
export function findWriting({ db }: Scope, id: string | null): Promise<Writing | undefined> {
  const subjects = Object.keys(SOURCES) as Subject[];
  return db.first(
    join(
      subjects.map((subject) => selectWritings(subject, sql`id = ${id}`)),
      ' UNION ALL ',
    ),
  );
}

/** The id in a pasted link. */
export function idWithin(text: string): string | null {
  return /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/i.exec(text)?.[0] ?? null;
}
