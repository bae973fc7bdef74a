import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../theme/theme';

export function Screen({children}: {children: ReactNode}) {
  const styles = useStyles();
  return <View style={styles.screen}>{children}</View>;
}

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
}));
