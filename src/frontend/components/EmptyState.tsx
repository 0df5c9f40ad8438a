import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {colors} from '../lib/theme';
import type {ToastAction} from '../lib/toast';
import {Button} from './Button';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

type Props = {
  icon: IconName;
  title: string;
  text?: string;
  action?: ToastAction;
};

export function EmptyState({icon, title, text, action}: Props): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={styles.scroll}
      contentContainerStyle={styles.content}>
      <View style={styles.circle}>
        <Icon name={icon} size={52} color={colors.accent} />
      </View>
      <Text variant="title" centered aria-live="polite">
        {title}
      </Text>
      {text ? (
        <Text color={colors.muted} centered>
          {text}
        </Text>
      ) : null}
      {action && (
        <Button {...action} variant="outlined" style={styles.button} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: {flex: 1, backgroundColor: colors.white},
  content: {
    flexGrow: 1,
    padding: 28,
    gap: 12,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: 104,
    height: 104,
    borderRadius: 52,
    marginBottom: 4,
    backgroundColor: colors.accentPale,
    alignItems: 'center',
    justifyContent: 'center',
  },
  button: {marginTop: 8, paddingHorizontal: 28},
});
