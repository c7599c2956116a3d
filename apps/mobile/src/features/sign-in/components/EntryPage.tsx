import type { PropsWithChildren, ReactElement } from 'react';
import { Image, View } from 'react-native';
import { Column } from '@/components/Flow';
import { Page } from '@/components/Page';
import { Text } from '@/components/Text';
import { LocalModeMark } from '@/session/LocalModeMark';
import { defineStyles } from '@/theme/styles';
import { radius, size, space } from '@/theme/tokens';

/** The frame of the screens that come before a workspace. */
export function EntryPage({
  title,
  message,
  children,
}: PropsWithChildren<{ title: string; message: string }>): ReactElement {
  const styles = useStyles();
  return (
    <Page>
      <Column gap="lg" style={styles.middle}>
        <Column gap="sm" align="center" style={styles.greeting}>
          <Image aria-hidden source={require('../../../../assets/icon.png')} style={styles.emblem} />
          <Text role="heading" aria-level={1} variant="display" align="center">
            {title}
          </Text>
          <Text tone="soft" align="center">
            {message}
          </Text>
          <View>
            <LocalModeMark />
          </View>
        </Column>
        {children}
      </Column>
    </Page>
  );
}

const useStyles = defineStyles((palette) => ({
  middle: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.dialog,
  },
  greeting: { paddingTop: space.lg, paddingBottom: space.sm },
  emblem: {
    width: 64,
    height: 64,
    marginBottom: space.xs,
    borderRadius: radius.card,
    backgroundColor: palette.fill,
  },
}));
