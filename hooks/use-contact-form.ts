import { anyPhone } from '@racord/domain/schemas/fields';
import { requestFields } from '@racord/domain/schemas/requests';
import type { Control } from 'react-hook-form';
import type { z } from 'zod';

import { useDraft } from '@/lib/draft/state';

import { useDraftForm } from './use-draft-form';

const contactFields = requestFields.pick({ contactName: true }).extend({ phone: anyPhone });

export interface ContactForm {
  control: Control<z.input<typeof contactFields>, unknown, z.output<typeof contactFields>>;
  hasContact: boolean;
  asksPhone: boolean;
  /** Shows the errors of the fields that are asked for. */
  check: () => Promise<boolean>;
}

/** Whom the installer should call. One phone field serves for the client or for someone else. */
export function useContactForm(draftId: string, profileLacksPhone: boolean): ContactForm {
  const { control, trigger } = useDraftForm(draftId, contactFields);
  const hasContact = useDraft(draftId, (draft) => draft.hasContact);
  const asksPhone = hasContact || profileLacksPhone;
  return {
    control,
    hasContact,
    asksPhone,
    check: async () =>
      !asksPhone || trigger(hasContact ? ['contactName', 'phone'] : 'phone', { shouldFocus: true }),
  };
}
