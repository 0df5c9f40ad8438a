import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, floating} from '../lib/theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

type Props = TouchableProps & {
  label: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  trailingIcon?: IconName;
  overMap?: boolean;
};

const TONES = {
  plain: {fill: colors.white, border: colors.border, text: colors.ink},
  solid: {fill: colors.accent, border: colors.accent, text: colors.white},
  tinted: {
    fill: colors.accentPale,
    border: colors.accentPale,
    text: colors.navy,
  },
};

/** A pill that looks smaller than the area that takes its taps. */
export function Chip({
  label,
  tone = 'plain',
  icon,
  trailingIcon,
  overMap,
  ...props
}: Props): ReactNode {
  const {fill, border, text} = TONES[tone];
  return (
    <Touchable {...props} style={styles.target}>
      <View
        style={[
          styles.pill,
          {backgroundColor: fill, borderColor: border},
          overMap && floating,
        ]}>
        {icon && <Icon name={icon} size={18} color={text} />}
        <Text
          variant="label"
          color={text}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={18} color={text} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {justifyContent: 'center', maxWidth: 288},
  pill: {
    minHeight: 36,
    borderRadius: 30,
    borderWidth: 1,
    paddingHorizontal: 11,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  label: {flexShrink: 1},
});
