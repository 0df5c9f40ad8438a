import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {isStage, type Phase} from '../../domain/stage';
import {colors, phaseColors} from '../lib/theme';

type Props = {phase: Phase; size?: number; hollow?: boolean};

/** A marker in small: round for a zone, a diamond for a work. */
export const PhaseMark = memo(function PhaseMark({
  phase,
  size = 13,
  hollow,
}: Props): ReactNode {
  return (
    <View
      style={[
        styles.mark,
        isStage(phase) ? styles.round : styles.diamond,
        {width: size, height: size, backgroundColor: phaseColors[phase]},
      ]}>
      {hollow && <View style={[styles.hole, styles.round]} />}
    </View>
  );
});

const styles = StyleSheet.create({
  mark: {
    borderWidth: 1,
    borderColor: `${colors.ink}73`,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: {borderRadius: 99},
  diamond: {transform: [{rotate: '45deg'}, {scale: 0.78}]},
  hole: {width: '50%', height: '50%', backgroundColor: colors.white},
});
