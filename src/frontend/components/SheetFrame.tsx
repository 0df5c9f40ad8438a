import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {NavigationContext} from '@react-navigation/native';
import {type ReactNode, use, useEffect} from 'react';
import {Keyboard, Modal, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {ReduceMotion, useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {colors} from '../lib/theme';

export type SheetFrameProps = {
  title: string;
  /** Null for a sheet that no swipe, tap outside or Back may close. */
  onClose: (() => void) | null;
  /** As tall as the screen allows, instead of as tall as its content. */
  tall?: boolean;
  children: ReactNode;
};

const TALL = ['100%'];
const QUICK = {duration: 220};

/** By default, screen readers meet a sheet as one slider with an English label. */
const SILENT = {
  accessible: false,
  accessibilityRole: 'none',
  accessibilityLabel: null,
  accessibilityHint: null,
} as const;

/** What every sheet passes to the library, the map's card included. */
export const SHEET_PROPS = {
  // Under Reduce Motion the library can leave a sheet shut.
  overrideReduceMotion: ReduceMotion.Never,
  animationConfigs: QUICK,
  ...SILENT,
} as const;

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.4}
      {...SILENT}
    />
  );
}

/**
 * A sheet is open while it is mounted. The system's modal around it gives it
 * Back before the navigator, and keeps screen readers inside it.
 */
export function SheetFrame({
  title,
  onClose,
  tall,
  children,
}: SheetFrameProps): ReactNode {
  const {top} = useSafeAreaInsets();
  const still = useReducedMotion();
  useEffect(() => Keyboard.dismiss(), []);

  // A tapped alert can lead away from the screen that the sheet belongs to.
  const navigation = use(NavigationContext);
  useEffect(
    () => navigation?.addListener('blur', () => onClose?.()),
    [navigation, onClose],
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => onClose?.()}>
      <GestureHandlerRootView onAccessibilityEscape={() => onClose?.()}>
        <BottomSheet
          {...SHEET_PROPS}
          animateOnMount={!still}
          topInset={top + 24}
          snapPoints={tall ? TALL : undefined}
          enableDynamicSizing={!tall}
          enablePanDownToClose={onClose !== null}
          enableOverDrag={false}
          onClose={onClose ?? undefined}
          backdropComponent={onClose ? Backdrop : undefined}
          backgroundComponent={null}
          handleComponent={null}
          style={styles.sheet}>
          {children}
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  sheet: {
    backgroundColor: colors.white,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    overflow: 'hidden',
  },
});
