import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, GUTTER} from '../lib/theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

export type RowProps = Omit<TouchableProps, 'children'> & {
  title: string;
  detail?: string | null;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
};

/** An icon, a title and a grey second line. Tappable if it has `onPress`. */
export function Row({
  title,
  detail,
  icon,
  leading,
  trailing,
  style,
  ...props
}: RowProps): ReactNode {
  const color = props.disabled ? colors.muted : colors.ink;
  const content = (
    <>
      {icon && (
        <Icon
          name={icon}
          color={props.disabled ? colors.border : colors.muted}
        />
      )}
      {leading}
      <View style={styles.text}>
        <Text color={color}>{title}</Text>
        {detail ? <Text variant="quiet">{detail}</Text> : null}
      </View>
      {trailing}
    </>
  );
  return props.onPress ? (
    <Touchable {...props} style={[styles.row, style]}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.row, style]}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
  },
  text: {flex: 1},
});
