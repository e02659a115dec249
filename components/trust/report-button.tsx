/** The flag on whatever another person wrote, and the sheet behind it. */
import { APP_LINK_PREFIX } from '@racord/domain/alerts';
import type { Role } from '@racord/domain/schemas/accounts';
import type { Subject, Target } from '@racord/domain/schemas/trust';
import { type ReactNode, useState } from 'react';
import { Linking } from 'react-native';

import { Button, IconButton } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/overlay';
import { ActionRow, RowGroup } from '@/components/ui/rows';
import { useGo } from '@/hooks/use-go';
import { useWords } from '@/hooks/use-words';
import { serverUrl } from '@/lib/api/client';
import { useAccount } from '@/lib/session';

import { BlockSheet } from './block-sheet';
import { ReportSheet } from './report-sheet';

const AUTHORS: Record<Subject, Role> = {
  request: 'client',
  review: 'client',
  application: 'installer',
  installer: 'installer',
};

interface Props extends Target {
  onBlocked?: () => void;
}

interface SheetProps extends Props {
  onClose: () => void;
}

function GuestSheet({ subject, id, onClose }: SheetProps): ReactNode {
  const { t, language } = useWords();
  const go = useGo();
  const form = serverUrl('/support', {
    lang: language,
    location: `${APP_LINK_PREFIX}${subject}s/${id}`,
  });
  const leaveFor = (destination: () => unknown) => (): void => {
    onClose();
    destination();
  };
  return (
    <Sheet title={t(`report.title.${subject}`)} onClose={onClose}>
      <RowGroup>
        <ActionRow
          icon="open-in-new"
          label={t('report.onWeb')}
          detail={t('report.onWebHint')}
          onPress={leaveFor(() => Linking.openURL(`${form}#report`))}
        />
        <ActionRow
          icon="login"
          label={t('auth.signIn')}
          detail={t('report.signInHint')}
          onPress={leaveFor(() =>
            go.signInFirst(
              subject === 'installer' ? { name: 'Installer', params: { id } } : undefined,
            ),
          )}
        />
      </RowGroup>
    </Sheet>
  );
}

function Steps({
  canBlock,
  onBlocked,
  onClose,
  ...target
}: SheetProps & { canBlock: boolean }): ReactNode {
  const { t } = useWords();
  const author = AUTHORS[target.subject];
  const [step, setStep] = useState<'choice' | 'report' | 'sent' | 'block'>(
    canBlock ? 'choice' : 'report',
  );
  const toBlock = { label: t(`block.title.${author}`), onPress: () => setStep('block') };
  switch (step) {
    case 'choice':
      return (
        <Sheet title={t('report.orBlock')} onClose={onClose}>
          <RowGroup>
            <ActionRow
              icon="flag-outline"
              tone="warning"
              label={t(`report.title.${target.subject}`)}
              detail={t('report.hint')}
              onPress={() => setStep('report')}
            />
            <ActionRow icon="cancel" tone="danger" detail={t('block.hint')} {...toBlock} />
          </RowGroup>
        </Sheet>
      );
    case 'report':
      return <ReportSheet target={target} onSent={() => setStep('sent')} onClose={onClose} />;
    case 'sent':
      return (
        <Sheet
          title={t('report.sent')}
          onClose={onClose}
          footer={
            <>
              {canBlock && <Button grow kind="secondary" {...toBlock} />}
              <Button grow label={t('common.done')} onPress={onClose} />
            </>
          }
        >
          <Notice tone="good" icon="check-circle-outline" text={t('report.whatNext')} />
        </Sheet>
      );
    case 'block':
      return <BlockSheet target={target} author={author} onBlocked={onBlocked} onClose={onClose} />;
  }
}

export function ReportButton(props: Props): ReactNode {
  const { t } = useWords();
  const role = useAccount()?.role;
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  // Two clients, or two installers, never deal with each other, so a block would do nothing.
  const canBlock = role !== undefined && role !== AUTHORS[props.subject];
  return (
    <>
      <IconButton
        icon="flag-outline"
        color="icon"
        label={canBlock ? t('report.orBlock') : t(`report.title.${props.subject}`)}
        onPress={() => setOpen(true)}
      />
      {isOpen &&
        (role ? (
          <Steps {...props} canBlock={canBlock} onClose={close} />
        ) : (
          <GuestSheet {...props} onClose={close} />
        ))}
    </>
  );
}
