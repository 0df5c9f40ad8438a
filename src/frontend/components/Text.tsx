import type {ReactNode} from 'react';
import {StyleSheet, Text as NativeText, type TextProps} from 'react-native';

import {colors} from '../lib/theme';

type Props = TextProps & {
  variant?: keyof typeof styles;
  color?: string;
  centered?: boolean;
};

export function Text({
  variant = 'body',
  color,
  centered,
  style,
  ...props
}: Props): ReactNode {
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      {...props}
      style={[
        styles[variant],
        color !== undefined && {color},
        centered && {textAlign: 'center'},
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  headline: {
    fontSize: 24,
    lineHeight: 32,
    fontWeight: '700',
    color: colors.ink,
  },
  title: {fontSize: 18, lineHeight: 24, fontWeight: '700', color: colors.ink},
  strong: {fontSize: 16, lineHeight: 22, fontWeight: '700', color: colors.ink},
  body: {fontSize: 16, lineHeight: 23, color: colors.ink},
  label: {fontSize: 14, lineHeight: 20, fontWeight: '600', color: colors.ink},
  quiet: {fontSize: 14, lineHeight: 20, color: colors.muted},
});
