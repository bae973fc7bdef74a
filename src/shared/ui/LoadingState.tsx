import {ActivityIndicator, StyleSheet} from 'react-native';
import {useThemeColors} from '../theme/theme';

export function LoadingState() {
  const colors = useThemeColors();
  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={colors.link}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({
  indicator: {flex: 1},
});
