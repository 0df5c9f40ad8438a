import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {colors} from '../lib/theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

type Props = TouchableProps & {
  label: string;
  icon?: IconName;
  variant?: 'filled' | 'outlined' | 'danger';
};

export function Button({
  label,
  icon,
  variant = 'filled',
  style,
  ...props
}: Props): ReactNode {
  const color = variant === 'outlined' ? colors.accent : colors.white;
  return (
    <Touchable {...props} style={[styles.pill, styles[variant], style]}>
      {icon && <Icon name={icon} size={20} color={color} />}
      <Text variant="strong" color={color} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 50,
    borderRadius: 25,
    paddingHorizontal: 16,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  filled: {backgroundColor: colors.accent},
  danger: {backgroundColor: colors.danger},
  outlined: {
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.white,
  },
  label: {flexShrink: 1},
});
