import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet, View} from 'react-native';
import {useThemeColors} from '../theme/theme';
import {AppText} from './AppText';
import {Button} from './Button';
import {ButtonRow} from './ButtonRow';
import {Icon} from './Icon';
import {Sheet} from './Sheet';
import {TONES} from './tones';

export interface ConfirmationHandlers {
  onConfirm: () => void;
  onCancel: () => void;
}

interface ConfirmationSheetProps extends ConfirmationHandlers {
  icon: LucideIcon;
  tone: 'warning' | 'danger';
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}

export function ConfirmationSheet({
  icon,
  tone,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}: ConfirmationSheetProps) {
  const colors = useThemeColors();
  const {background, text} = TONES[tone];
  return (
    <Sheet label={title} onClose={onCancel}>
      <View style={[styles.iconTile, {backgroundColor: colors[background]}]}>
        <Icon icon={icon} color={text} size={26} />
      </View>
      <AppText role="heading" variant="headline">
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.message}>
        {message}
      </AppText>
      <ButtonRow
        left={
          <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
        }
        right={
          <Button
            label={confirmLabel}
            variant={tone === 'danger' ? 'danger' : 'primary'}
            onPress={onConfirm}
          />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  iconTile: {alignSelf: 'flex-start', padding: 13, borderRadius: 16},
  message: {marginTop: -6, marginBottom: 8},
});
