import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {common} from '../lib/commonMessages';
import {colors, GUTTER} from '../lib/theme';
import {IconButton} from './IconButton';
import {Text} from './Text';

type Props = {title: string; onBack?: () => void; children?: ReactNode};

/** `children` are the buttons at its end. */
export function ScreenHeader({title, onBack, children}: Props): ReactNode {
  const intl = useIntl();
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton
          icon="arrow-left"
          label={intl.formatMessage(common.back)}
          onPress={onBack}
        />
      )}
      <Text
        variant="title"
        role="heading"
        numberOfLines={1}
        style={[styles.title, !onBack && styles.first]}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    paddingHorizontal: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    backgroundColor: colors.white,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  title: {flex: 1},
  first: {marginLeft: GUTTER - 8},
});
