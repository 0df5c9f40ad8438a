import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {colors, floating, TOUCH} from '../lib/theme';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

type Props = TouchableProps & {
  icon: IconName;
  label: string;
  color?: string;
  variant?: 'bare' | 'tinted' | 'floating';
};

export function IconButton({
  icon,
  label,
  color,
  variant = 'bare',
  style,
  ...props
}: Props): ReactNode {
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[styles.round, variant !== 'bare' && styles[variant], style]}>
      <Icon
        name={icon}
        color={
          props.disabled
            ? colors.border
            : (color ?? (variant === 'tinted' ? colors.accent : colors.ink))
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  round: {
    width: TOUCH,
    height: TOUCH,
    borderRadius: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tinted: {backgroundColor: colors.accentPale},
  floating: {width: 48, height: 48, backgroundColor: colors.white, ...floating},
});
