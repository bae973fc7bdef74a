import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../lib/useAnnouncement';
import {useThemeColors} from '../theme/theme';
import {AppText, CompactText} from './AppText';
import {Icon} from './Icon';
import {TextButton} from './TextButton';
import {TONES, type Tone} from './tones';

interface BannerProps {
  icon: LucideIcon;
  message: string;
  tone: Tone;
  action?: {label: string; onPress: () => void};
}

export function Banner({icon, message, tone, action}: BannerProps) {
  const colors = useThemeColors();
  const {background, text} = TONES[tone];
  useAnnouncement(message);
  return (
    <CompactText>
      <View style={[styles.banner, {backgroundColor: colors[background]}]}>
        <Icon icon={icon} color={text} size={18} />
        <AppText
          role="alert"
          variant="label"
          color={text}
          style={styles.message}>
          {message}
        </AppText>
        {action && <TextButton {...action} color={text} />}
      </View>
    </CompactText>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: 16,
  },
  message: {flexGrow: 1, flexShrink: 1, paddingVertical: 8},
});
