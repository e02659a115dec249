import { PRIVACY_NOTICE } from '@racord/domain/wording/privacy';
import type { ReactNode } from 'react';

import { DocumentScreen } from '@/components/account/document-screen';

export default function PrivacyScreen(): ReactNode {
  return <DocumentScreen document={PRIVACY_NOTICE} />;
}
