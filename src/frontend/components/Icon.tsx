import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import {memo, type ReactNode} from 'react';

import {colors} from '../lib/theme';

export type IconName = MaterialDesignIconsIconName;

type Props = {name: IconName; size?: number; color?: string};

/** Decoration: whatever holds it carries the label. */
export const Icon = memo(function Icon({
  name,
  size = 24,
  color = colors.ink,
}: Props): ReactNode {
  return (
    <MaterialDesignIcons name={name} size={size} color={color} aria-hidden />
  );
});
