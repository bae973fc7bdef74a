import MessageSquareCheck from 'lucide-react-native/icons/message-square-check';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import {StyleSheet, View} from 'react-native';
import {
  COMPLAINT_CATEGORY_LABELS,
  type Complaint,
} from '@/entities/complaint/complaint';
import {formatDate} from '@/shared/lib/dates';
import {useThemeColors} from '@/shared/theme/theme';
import {AppText} from '@/shared/ui/AppText';
import {Icon} from '@/shared/ui/Icon';
import {TONES} from '@/shared/ui/tones';

interface ComplaintNoteProps {
  complaint: Complaint;
  numberOfLines: number;
}

export function ComplaintNote({complaint, numberOfLines}: ComplaintNoteProps) {
  const colors = useThemeColors();
  const {category, date, resolved, text} = complaint;
  const tone = resolved ? TONES.neutral : TONES.warning;
  const heading = `${COMPLAINT_CATEGORY_LABELS[category]}, ${formatDate(date, 'dayMonth')}${resolved ? ', resolved' : ''}`;
  return (
    <View style={[styles.note, {backgroundColor: colors[tone.background]}]}>
      <Icon
        icon={resolved ? MessageSquareCheck : MessageSquareWarning}
        color={tone.text}
        size={16}
      />
      <AppText
        accessibilityLabel={`Last complaint: ${heading}. ${text}`}
        variant="secondary"
        color={tone.text}
        numberOfLines={numberOfLines}
        style={styles.text}>
        <AppText variant="labelStrong" color={tone.text}>
          {heading}
        </AppText>
        {` · ${text}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: 12,
  },
  text: {flex: 1},
});
