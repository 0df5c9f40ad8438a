import {memo, type ReactNode} from 'react';
import Svg, {Circle, Path} from 'react-native-svg';

import {isStage, type Phase} from '../../domain/stage';
import {colors, phaseColors} from '../lib/theme';

type Props = {phase: Phase; size?: number; hollow?: boolean};

const EDGE = {stroke: colors.ink, strokeOpacity: 0.45, strokeWidth: 1};

/** A marker in small: round for a zone, a diamond for a work. */
export const PhaseMark = memo(function PhaseMark({
  phase,
  size = 14,
  hollow,
}: Props): ReactNode {
  const fill = phaseColors[phase];
  return (
    <Svg width={size} height={size} viewBox="0 0 16 16" aria-hidden>
      {isStage(phase) ? (
        <Circle cx={8} cy={8} r={7} fill={fill} {...EDGE} />
      ) : (
        <Path d="M8 .6 15.4 8 8 15.4.6 8Z" fill={fill} {...EDGE} />
      )}
      {hollow && <Circle cx={8} cy={8} r={3.6} fill={colors.white} />}
    </Svg>
  );
});
