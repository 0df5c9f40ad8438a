import type {ReactNode} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {colors} from '../lib/theme';
import type {ToastAction} from '../lib/toast';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

type Props = {
  text: string;
  icon?: IconName;
  action?: ToastAction;
  tone?: keyof typeof TONES;
  style?: StyleProp<ViewStyle>;
};

const TONES = {
  warning: {
    fill: colors.warningPale,
    text: colors.warning,
    link: colors.warning,
  },
  plain: {fill: colors.surface, text: colors.ink, link: colors.accent},
  dark: {fill: colors.ink, text: colors.white, link: colors.accentPale},
};

/** A line about the state of things, with at most one thing to do about it. */
export function Notice({
  text,
  icon,
  action,
  tone = 'warning',
  style,
}: Props): ReactNode {
  const look = TONES[tone];
  return (
    <View
      aria-live="polite"
      style={[styles.notice, {backgroundColor: look.fill}, style]}>
      {icon && <Icon name={icon} size={18} color={look.text} />}
      <Text variant="quiet" color={look.text} style={styles.text}>
        {text}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="label" color={look.link} style={styles.link}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  text: {flex: 1, paddingVertical: 7},
  action: {maxWidth: '45%', justifyContent: 'center', alignItems: 'flex-end'},
  link: {textDecorationLine: 'underline'},
});
