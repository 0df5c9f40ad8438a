import type {ReactNode} from 'react';
import {StyleSheet, Text} from 'react-native';

import {highlight} from '../../domain/search/highlight';
import type {Term} from '../../domain/search/terms';
import {colors} from '../lib/theme';

/** Goes inside a `Text`, whose style it keeps. */
export function Highlighted({
  text,
  terms,
}: {
  text: string;
  terms: Term[];
}): ReactNode {
  return highlight(text, terms).map((fragment, index) =>
    fragment.matched ? (
      <Text key={index} testID="match" style={styles.match}>
        {fragment.text}
      </Text>
    ) : (
      fragment.text
    ),
  );
}

const styles = StyleSheet.create({
  match: {backgroundColor: colors.match, color: colors.ink},
});
