import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {createThemedStyles, getFloatingShadow} from '@/shared/theme/theme';
import {CompactText} from '@/shared/ui/AppText';
import {getCardStyle} from '@/shared/ui/cardStyles';

interface MapCardProps {
  label: string;
  /** Anchored to the bottom edge, whatever the height of `children`. */
  actions: ReactNode;
  children: ReactNode;
}

export function MapCard({label, actions, children}: MapCardProps) {
  const styles = useStyles();
  return (
    <CompactText>
      <View role="region" aria-label={label} style={styles.card}>
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.scrollView}
          contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        <View style={styles.actions}>{actions}</View>
      </View>
    </CompactText>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    ...getCardStyle(colors),
    ...getFloatingShadow(colors),
    flexShrink: 1,
    borderRadius: 24,
  },
  scrollView: {flexGrow: 0},
  content: {gap: 8, paddingHorizontal: 16, paddingTop: 14},
  actions: {paddingHorizontal: 16, paddingTop: 10, paddingBottom: 14},
}));
