/** What a person writes in a draft, and how it maps to a request and back. */
import { formatPhone } from '@racord/domain/phone';
import { anyPhone, category } from '@racord/domain/schemas/fields';
import {
  type ClientRequest,
  type RequestInput,
  requestInput,
} from '@racord/domain/schemas/requests';
import { asSeen } from '@racord/domain/visible-text';
import { WINDOW_PRESETS } from '@racord/domain/window';
import { hashKey } from '@tanstack/react-query';
import { z } from 'zod';

import { pinOf, savedPin } from '../places';

const draftPhoto = z.object({
  /** The name of its file on the phone, unless it has a `remoteUrl`. */
  key: z.string(),
  /** Set once it is uploaded. */
  photoId: z.string().optional(),
  remoteUrl: z.string().optional(),
});
export type DraftPhoto = z.output<typeof draftPhoto>;

const typed = z.string().default('');

export const draftContent = z.object({
  category: category.optional(),
  title: typed,
  description: typed,
  photos: z.array(draftPhoto).default([]),
  pin: savedPin.optional(),
  locality: typed,
  address: typed,
  preset: z.enum(WINDOW_PRESETS).optional(),
  window: z.object({ windowStart: z.string(), windowEnd: z.string() }).optional(),
  /** The request names whom to call. Otherwise `phone` is one that the profile still lacks. */
  hasContact: z.boolean().default(false),
  contactName: typed,
  phone: typed,
});
export type DraftContent = z.output<typeof draftContent>;

type Field = keyof DraftContent;

/** Fields that only make sense together. */
const PARTS: Field[][] = [
  ['category'],
  ['title'],
  ['description'],
  ['photos'],
  ['pin', 'locality', 'address'],
  ['preset', 'window'],
  ['hasContact', 'contactName', 'phone'],
];

export const placeOf = (
  request: ClientRequest,
): Pick<DraftContent, 'pin' | 'locality' | 'address'> => ({
  pin: pinOf(request),
  locality: request.locality ?? '',
  address: request.address,
});

export const contactOf = ({
  contactName,
  contactPhone,
}: ClientRequest): Pick<DraftContent, 'hasContact' | 'contactName' | 'phone'> => ({
  hasContact: contactPhone !== null,
  contactName: contactName ?? '',
  phone: formatPhone(contactPhone ?? ''),
});

export function contentOf(request: ClientRequest): DraftContent {
  const { category, title, description, windowStart, windowEnd } = request;
  return {
    category,
    title,
    description,
    photos: request.photos.map(({ id, thumbnailUrl }) => ({
      key: id,
      photoId: id,
      remoteUrl: thumbnailUrl,
    })),
    ...placeOf(request),
    preset: request.urgent ? 'asap' : undefined,
    window: { windowStart, windowEnd },
    ...contactOf(request),
  };
}

export function inputOf(content: DraftContent): RequestInput {
  const { pin, window, preset, photos, hasContact, contactName, phone } = content;
  return requestInput.parse({
    ...content,
    ...pin,
    ...window,
    urgent: preset === 'asap',
    photoIds: photos.map(({ photoId }) => photoId),
    contactName: hasContact ? contactName : null,
    contactPhone: hasContact ? phone : null,
  });
}

/** A field as the server would store it, so that spacing or a finished upload is no change. */
function meaningOf(content: DraftContent, field: Field): unknown {
  // A request keeps no preset, and choosing another changes the window too.
  if (field === 'preset') return null;
  if (field === 'photos') return content.photos.map(({ photoId, key }) => photoId ?? key);
  if (field === 'phone') return content.hasContact && anyPhone.safeParse(content.phone).data;
  if (field === 'contactName') return content.hasContact && asSeen(content.contactName);
  const value = content[field];
  return typeof value === 'string' ? asSeen(value) : value;
}

const agreeOn = (fields: Field[], one: DraftContent, other: DraftContent): boolean =>
  fields.every((field) => hashKey([meaningOf(one, field)]) === hashKey([meaningOf(other, field)]));

export const saysTheSame = (one: DraftContent, other: DraftContent): boolean =>
  agreeOn(PARTS.flat(), one, other);

/** What `latest` says wherever the person has left `original` as it was. */
export function untouchedParts(
  content: DraftContent,
  original: DraftContent,
  latest: DraftContent,
): Partial<DraftContent> {
  const outdated = PARTS.filter(
    (part) => agreeOn(part, content, original) && !agreeOn(part, content, latest),
  );
  return Object.fromEntries(outdated.flat().map((field) => [field, latest[field]]));
}
