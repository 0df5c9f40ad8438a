import type {ReactNode} from 'react';

import {colors} from '../lib/theme';
import {Icon} from './Icon';
import {Row, type RowProps} from './Row';

const ICONS = {
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
  radio: ['radiobox-blank', 'radiobox-marked'],
} as const;

type Props = RowProps & {role: keyof typeof ICONS; checked: boolean};

export function ChoiceRow({checked, trailing, ...props}: Props): ReactNode {
  const idle = props.disabled ? colors.border : colors.muted;
  return (
    <Row
      {...props}
      aria-checked={checked}
      trailing={
        <>
          {trailing}
          <Icon
            name={ICONS[props.role][checked ? 1 : 0]}
            color={checked ? colors.accent : idle}
          />
        </>
      }
    />
  );
}
