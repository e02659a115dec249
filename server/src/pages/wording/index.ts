import type { InEachLanguage } from '@racord/domain/wording/document';

import { en } from './en';
import { ro } from './ro';

export const WORDING: InEachLanguage<typeof ro> = { ro, en };
