import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Wordmark } from './drawings';
import { HeaderBar } from './header';
import { Column } from './layout';
import { Screen } from './screen';
import { Scroller } from './scroller';
import { EmptyState } from './states';

interface Props extends ComponentProps<typeof EmptyState> {
  /** The footer's buttons. */
  children: ReactNode;
}

/** Says why the app cannot go on as usual. It needs no navigator around it. */
export function MessageScreen({ children, ...message }: Props): ReactNode {
  const header = (
    <HeaderBar>
      <Wordmark />
    </HeaderBar>
  );
  return (
    <Screen header={header} footer={children}>
      <Scroller>
        <Column style={styles.middle}>
          <EmptyState {...message} />
        </Column>
      </Scroller>
    </Screen>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center' },
});
