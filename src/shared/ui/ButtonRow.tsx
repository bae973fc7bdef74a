import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

interface ButtonRowProps {
  left: ReactNode;
  right: ReactNode;
  /** Gives `right` twice the width of `left`. */
  isRightWide?: boolean;
}

export function ButtonRow({left, right, isRightWide}: ButtonRowProps) {
  return (
    <View style={styles.row}>
      <View style={isRightWide ? styles.narrowCell : styles.cell}>{left}</View>
      <View style={isRightWide ? styles.wideCell : styles.cell}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 10},
  cell: {flex: 1},
  narrowCell: {flexGrow: 1},
  wideCell: {flexGrow: 3, flexShrink: 1},
});
