import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { LanguageSwitch } from '@/components/account/language-switch';
import { Button } from '@/components/ui/button';
import { Drawing, Wordmark } from '@/components/ui/drawings';
import { HeaderBar } from '@/components/ui/header';
import { Column, Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { Scroller } from '@/components/ui/scroller';
import { Text } from '@/components/ui/text';
import { useGo } from '@/hooks/use-go';
import { useWords } from '@/hooks/use-words';
import { NEW_DRAFT } from '@/lib/draft/state';
import { usePreferences } from '@/lib/preferences';
import type { ScreenProps } from '@/lib/routes';

export default function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const { t } = useWords();
  const go = useGo();
  const { height } = useWindowDimensions();

  function browse(): void {
    usePreferences.setState({ browsesAsGuest: true });
    navigation.replace('Tabs');
  }

  const header = (
    <HeaderBar>
      <Row spread wrap>
        <Wordmark />
        <LanguageSwitch />
      </Row>
    </HeaderBar>
  );
  return (
    <Screen header={header}>
      <Scroller>
        <Column gap="lg" style={{ flexGrow: 1, justifyContent: 'center' }}>
          <Drawing name="welcome" width={height < 700 ? 200 : 320} />
          <Text role="heading" variant="display" centred>
            {t('welcome.title')}
          </Text>
          <Text variant="label" color="secondary" centred>
            {t('welcome.text')}
          </Text>
        </Column>
        <Column gap="sm">
          <Button icon="plus" label={t('welcome.post')} onPress={() => go.openDraft(NEW_DRAFT)} />
          <Button kind="secondary" icon="magnify" label={t('welcome.browse')} onPress={browse} />
          <Row wrap style={{ justifyContent: 'space-evenly' }}>
            <Button
              kind="link"
              label={t('auth.signUp')}
              onPress={() => go.navigate('SignUpRole')}
            />
            <Button kind="link" label={t('auth.haveAccount')} onPress={go.signInFirst} />
          </Row>
        </Column>
      </Scroller>
    </Screen>
  );
}
