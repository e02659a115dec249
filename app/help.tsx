import { emailWithin } from '@racord/domain/email';
import type { Operator } from '@racord/domain/schemas/accounts';
import type { Section } from '@racord/domain/wording/document';
import { COMMON_QUESTIONS } from '@racord/domain/wording/help';
import { type ReactNode, useState } from 'react';
import { Linking, StyleSheet } from 'react-native';

import { BackHeader } from '@/components/ui/header';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { ActionRow, RowGroup } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { Scroller } from '@/components/ui/scroller';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useWords } from '@/hooks/use-words';
import { useOperator } from '@/lib/api/account';
import { serverUrl } from '@/lib/api/client';
import { space } from '@/lib/theme';
import { showToast } from '@/lib/toasts';

function ContactRow({ name, contact }: Operator): ReactNode {
  const { t } = useWords();
  const address = emailWithin(contact);
  const showContact = (): void => void showToast(t('help.reachUs', { contact }));
  return (
    <ActionRow
      icon="email-outline"
      tone="info"
      label={t('help.write')}
      detail={`${name}\n${contact}`}
      onPress={
        address ? () => void Linking.openURL(`mailto:${address}`).catch(showContact) : showContact
      }
    />
  );
}

function CommonQuestion({ heading, body }: Section): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Tappable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.question}>
        <Row gap="md">
          <Column fill>
            <Text variant="strong">{heading}</Text>
          </Column>
          <Icon name={open ? 'chevron-up' : 'chevron-down'} size={20} />
        </Row>
      </Tappable>
      {open && (
        <Text color="secondary" style={styles.answer}>
          {body}
        </Text>
      )}
    </>
  );
}

export default function HelpScreen(): ReactNode {
  const { t, language } = useWords();
  const operator = useOperator().data;
  return (
    <Screen header={<BackHeader title={t('help.title')} />}>
      <Scroller>
        <RowGroup caption={t('help.contact')}>
          {operator && <ContactRow {...operator} />}
          <ActionRow
            icon="flag-outline"
            label={t('help.report')}
            detail={t('help.reportHint')}
            onPress={() =>
              void Linking.openURL(`${serverUrl('/support', { lang: language })}#report`)
            }
          />
        </RowGroup>
        <RowGroup caption={t('help.questions')}>
          {COMMON_QUESTIONS[language].map((question) => (
            <CommonQuestion key={question.heading} {...question} />
          ))}
        </RowGroup>
      </Scroller>
    </Screen>
  );
}

const styles = StyleSheet.create({
  question: { paddingVertical: space.lg },
  answer: { paddingBottom: space.lg },
});
