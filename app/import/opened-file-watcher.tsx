import { useEffect } from 'react';
import { useNavigation } from '@react-navigation/native';

import { useIsFileWaiting } from '@/hooks/use-opened-file';

/** Shows the import screen when another app has sent a file by "Open with". */
export function OpenedFileWatcher(): null {
  const navigation = useNavigation();
  const isWaiting = useIsFileWaiting();
  useEffect(() => {
    if (isWaiting) navigation.navigate('Import');
  }, [isWaiting, navigation]);
  return null;
}
