import { BackHandler } from 'react-native';

/** Takes over Android's back button; the newest handler wins. Returns how to let go. */
export function onBackButton(handler: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    handler();
    return true;
  });
  return () => subscription.remove();
}
