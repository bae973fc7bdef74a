import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import {Children, type ReactNode} from 'react';
import {View} from 'react-native';
import {
  COMPLAINT_CATEGORY_LABELS,
  type Complaint,
} from '@/entities/complaint/complaint';
import {getTotalCents, type Tip} from '@/entities/tip/tip';
import {formatDate} from '@/shared/lib/dates';
import {formatAmount} from '@/shared/lib/money';
import {joinDetails} from '@/shared/lib/text';
import {createThemedStyles} from '@/shared/theme/theme';
import {AppText} from '@/shared/ui/AppText';
import {getCardStyle} from '@/shared/ui/cardStyles';
import {Tag} from '@/shared/ui/Tag';
import {TextButton} from '@/shared/ui/TextButton';
import {Touchable} from '@/shared/ui/Touchable';

export function TipsCard({
  customerId,
  tips,
}: {
  customerId: string;
  tips: Tip[];
}) {
  const navigation = useNavigation();
  return (
    <HistoryCard
      title="Tips"
      total={tips.length > 0 ? formatAmount(getTotalCents(tips)) : undefined}
      emptyText="No tips yet."
      addLabel="Add tip"
      onAdd={() => navigation.navigate('TipForm', {customerId})}>
      {tips.map(tip => (
        <HistoryRow
          key={tip.id}
          title={tip.note || 'Tip'}
          subtitle={formatDate(tip.date, 'dayMonthYear')}
          onPress={() =>
            navigation.navigate('TipForm', {customerId, tipId: tip.id})
          }>
          <AppText variant="bodyStrong">
            {formatAmount(tip.amountCents)}
          </AppText>
        </HistoryRow>
      ))}
    </HistoryCard>
  );
}

interface ComplaintsCardProps {
  customerId: string;
  complaints: Complaint[];
}

export function ComplaintsCard({customerId, complaints}: ComplaintsCardProps) {
  const navigation = useNavigation();
  return (
    <HistoryCard
      title="Complaints"
      emptyText="No complaints."
      addLabel="Add complaint"
      onAdd={() => navigation.navigate('ComplaintForm', {customerId})}>
      {complaints.map(({id, text, category, date, resolved}) => (
        <HistoryRow
          key={id}
          title={text}
          subtitle={joinDetails(
            COMPLAINT_CATEGORY_LABELS[category],
            formatDate(date, 'dayMonthYear'),
          )}
          onPress={() =>
            navigation.navigate('ComplaintForm', {customerId, complaintId: id})
          }>
          <Tag
            label={resolved ? 'Resolved' : 'Open'}
            tone={resolved ? 'neutral' : 'warning'}
            isSmall
          />
        </HistoryRow>
      ))}
    </HistoryCard>
  );
}

interface HistoryCardProps {
  title: string;
  total?: string;
  emptyText: string;
  addLabel: string;
  onAdd: () => void;
  children: ReactNode;
}

function HistoryCard({
  title,
  total,
  emptyText,
  addLabel,
  onAdd,
  children,
}: HistoryCardProps) {
  const styles = useStyles();
  return (
    <View role="region" aria-label={title} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" variant="section">
            {title}
          </AppText>
          {total && (
            <AppText
              accessibilityLabel={`Total ${total}`}
              variant="section"
              color="success">
              {total}
            </AppText>
          )}
        </View>
        <TextButton label={addLabel} icon={Plus} onPress={onAdd} />
      </View>
      {Children.count(children) === 0 && (
        <View style={styles.row}>
          <AppText color="textSecondary">{emptyText}</AppText>
        </View>
      )}
      {children}
    </View>
  );
}

interface HistoryRowProps {
  title: string;
  subtitle: string;
  onPress: () => void;
  children: ReactNode;
}

function HistoryRow({title, subtitle, onPress, children}: HistoryRowProps) {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.rowTexts}>
        <AppText numberOfLines={3}>{title}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {subtitle}
        </AppText>
      </View>
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {...getCardStyle(colors), paddingHorizontal: 16, paddingBottom: 4},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    paddingVertical: 6,
  },
  titles: {flexDirection: 'row', gap: 10},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  rowTexts: {flex: 1},
}));
