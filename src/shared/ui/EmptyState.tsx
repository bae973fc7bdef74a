import type {LucideIcon} from 'lucide-react-native';
import {ScrollView, StyleSheet} from 'react-native';
import {AppText} from './AppText';
import {Button} from './Button';
import {PorchIllustration} from './PorchIllustration';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  action: {label: string; onPress: () => void};
}

/** Fills a screen that has nothing to list, or that failed to load. */
export function EmptyState({icon, title, message, action}: EmptyStateProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}>
      <PorchIllustration size={120} icon={icon} />
      <AppText variant="section" style={styles.title}>
        {title}
      </AppText>
      {message && (
        <AppText color="textSecondary" style={styles.message}>
          {message}
        </AppText>
      )}
      <Button {...action} style={styles.action} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 24,
  },
  title: {maxWidth: 320, marginTop: 20, textAlign: 'center'},
  message: {maxWidth: 320, marginTop: 6, textAlign: 'center'},
  action: {flexGrow: 0, marginTop: 20, paddingHorizontal: 16},
});
