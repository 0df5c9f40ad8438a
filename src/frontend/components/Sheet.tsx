import {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {GUTTER} from '../lib/theme';
import {SheetFrame} from './SheetFrame';
import {SheetHeader, type SheetHeaderProps} from './SheetHeader';

type Props = SheetHeaderProps & {children?: ReactNode; buttons?: ReactNode};

/** A heading, some content and stacked buttons. It scrolls if they overflow. */
export function Sheet({children, buttons, ...header}: Props): ReactNode {
  const {bottom} = useSafeAreaInsets();
  return (
    <SheetFrame title={header.title} onClose={header.onClose}>
      <BottomSheetScrollView
        contentContainerStyle={{paddingBottom: bottom + GUTTER}}>
        <SheetHeader {...header} />
        {children}
        {buttons && <View style={styles.buttons}>{buttons}</View>}
      </BottomSheetScrollView>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  buttons: {paddingHorizontal: GUTTER, paddingTop: 12, gap: 12},
});
