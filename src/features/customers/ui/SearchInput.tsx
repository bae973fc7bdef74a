import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {StyleSheet, View} from 'react-native';
import {AppTextInput} from '@/shared/ui/AppTextInput';
import {InputFrame} from '@/shared/ui/Field';
import {Icon} from '@/shared/ui/Icon';
import {IconButton} from '@/shared/ui/IconButton';

interface SearchInputProps {
  query: string;
  onChange: (query: string) => void;
}

export function SearchInput({query, onChange}: SearchInputProps) {
  return (
    <InputFrame>
      <View style={styles.icon}>
        <Icon icon={Search} color="textSecondary" size={20} />
      </View>
      <AppTextInput
        aria-label="Search name or address"
        placeholder="Search name or address"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={query}
        onChangeText={onChange}
      />
      {query !== '' && (
        <IconButton
          label="Clear"
          icon={X}
          color="textSecondary"
          onPress={() => onChange('')}
        />
      )}
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  icon: {marginLeft: 14, marginRight: -4},
});
