import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';

import {Notice} from './Notice';

const CONFIG: ToastConfig = {
  plain: ({text1, props, isVisible}) =>
    isVisible && (
      <Notice
        tone="dark"
        text={text1 ?? ''}
        action={props.action}
        style={styles.toast}
      />
    ),
};

export function Toasts(): ReactNode {
  const {bottom} = useSafeAreaInsets();
  return <Toast config={CONFIG} position="bottom" bottomOffset={bottom + 76} />;
}

const styles = StyleSheet.create({
  toast: {width: '92%', minHeight: 48, borderRadius: 12},
});
