import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {common} from '../lib/commonMessages';
import {colors, GUTTER, TOUCH} from '../lib/theme';
import {Icon, type IconName} from './Icon';
import {IconButton} from './IconButton';
import {Text} from './Text';

export type SheetHeaderProps = {
  title: string;
  text?: string;
  icon?: IconName;
  onClose: (() => void) | null;
};

export function SheetHeader({
  title,
  text,
  icon,
  onClose,
}: SheetHeaderProps): ReactNode {
  const intl = useIntl();
  return (
    <View style={styles.header}>
      {icon && <Icon name={icon} size={48} color={colors.accent} />}
      <Text variant="title" role="heading" centered style={styles.title}>
        {title}
      </Text>
      {text ? (
        <Text color={colors.muted} centered>
          {text}
        </Text>
      ) : null}
      {onClose && (
        <IconButton
          icon="close"
          label={intl.formatMessage(common.close)}
          color={colors.muted}
          onPress={onClose}
          style={styles.close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {padding: GUTTER, paddingBottom: 12, gap: 8, alignItems: 'center'},
  title: {marginHorizontal: TOUCH - 8},
  close: {position: 'absolute', top: 10, right: 10},
});
