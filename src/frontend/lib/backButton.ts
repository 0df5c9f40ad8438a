import {BackHandler} from 'react-native';

/** Gives Android's Back to `handler` until the returned function is called. */
export function interceptBack(handler: () => void): () => void {
  const listener = BackHandler.addEventListener('hardwareBackPress', () => {
    handler();
    return true;
  });
  return () => listener.remove();
}
