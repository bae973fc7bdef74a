import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {COMPACT_FONT_SCALE} from '@/shared/theme/typography';
import {Chip, ChipRow} from '@/shared/ui/Chip';
import {IconButton} from '@/shared/ui/IconButton';
import {TextField} from '@/shared/ui/TextField';
import {
  MAX_COPIES,
  MIN_COPIES,
  type CustomerFormControl,
} from '../model/customerSchema';

const MAX_SUGGESTION_COUNT = 8;

interface PaperFieldsProps {
  control: CustomerFormControl;
  knownPapers: string[];
}

export function PaperFields({control, knownPapers}: PaperFieldsProps) {
  const {field: paperField} = useController({control, name: 'paperType'});
  const {field: copiesField} = useController({control, name: 'copies'});
  const copies = Number.parseInt(copiesField.value, 10) || 0;

  function setCopies(count: number) {
    copiesField.onChange(
      String(Math.min(MAX_COPIES, Math.max(MIN_COPIES, count))),
    );
  }

  return (
    <>
      <View style={styles.row}>
        <View style={styles.paper}>
          <TextField
            control={control}
            name="paperType"
            label="Paper"
            autoCapitalize="words"
          />
        </View>
        <View style={styles.copies}>
          <TextField
            control={control}
            name="copies"
            label="Copies"
            inputMode="numeric"
            selectTextOnFocus
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.copiesInput}
            leading={
              <IconButton
                label="Fewer copies"
                icon={Minus}
                isDisabled={copies <= MIN_COPIES}
                onPress={() => setCopies(copies - 1)}
              />
            }
            trailing={
              <IconButton
                label="More copies"
                icon={Plus}
                isDisabled={copies >= MAX_COPIES}
                onPress={() => setCopies(copies + 1)}
              />
            }
          />
        </View>
      </View>
      {knownPapers.length > 0 && (
        <View style={styles.suggestions}>
          <ChipRow>
            {knownPapers.slice(0, MAX_SUGGESTION_COUNT).map(paper => (
              <Chip
                key={paper}
                label={paper}
                isSelected={paper === paperField.value}
                onPress={() => paperField.onChange(paper)}
              />
            ))}
          </ChipRow>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 10},
  paper: {flex: 1},
  copies: {width: 134},
  copiesInput: {paddingHorizontal: 0, fontWeight: '700', textAlign: 'center'},
  suggestions: {marginTop: -8},
});
