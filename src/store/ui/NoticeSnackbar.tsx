import {useIsFocused} from '@react-navigation/native';
import type {StyleProp, ViewStyle} from 'react-native';
import {Snackbar} from '@/shared/ui/Snackbar';
import {useStores, useViewState} from '../storeHooks';

/** Shows the current notice while the enclosing screen is focused. */
export function NoticeSnackbar({style}: {style?: StyleProp<ViewStyle>}) {
  const {viewStore} = useStores();
  const isFocused = useIsFocused();
  const notice = useViewState(state => (isFocused ? state.notice : null));
  return (
    notice && (
      <Snackbar
        message={notice.message}
        onUndo={notice.undo && viewStore.undoNotice}
        style={style}
      />
    )
  );
}
