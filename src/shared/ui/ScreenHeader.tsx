import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles} from '../theme/theme';
import {AppText, CompactText} from './AppText';
import {IconButton} from './IconButton';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string | null;
  onBack?: () => void;
  action?: ReactNode;
  /** Rendered below the title. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  action,
  children,
}: ScreenHeaderProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <CompactText>
      <View style={[styles.header, {paddingTop: insets.top}]}>
        <View style={[styles.titleRow, onBack && styles.titleRowWithBack]}>
          {onBack && (
            <IconButton
              label="Back"
              icon={ArrowLeft}
              color="onHeader"
              onPress={onBack}
            />
          )}
          <View style={styles.titles}>
            <AppText
              role="heading"
              variant="header"
              color="onHeader"
              numberOfLines={2}>
              {title}
            </AppText>
            {subtitle ? (
              <AppText
                variant="secondary"
                color="onHeaderSecondary"
                numberOfLines={1}>
                {subtitle}
              </AppText>
            ) : null}
          </View>
          {action}
        </View>
        {children ? <View style={styles.content}>{children}</View> : null}
      </View>
    </CompactText>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {backgroundColor: colors.header},
  titleRow: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 16,
    paddingRight: 6,
    paddingVertical: 6,
  },
  titleRowWithBack: {paddingLeft: 6},
  titles: {flex: 1},
  content: {paddingHorizontal: 16, paddingBottom: 16, gap: 8},
}));
