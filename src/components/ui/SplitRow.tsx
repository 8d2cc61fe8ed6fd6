import {Children, isValidElement, type FC, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {Row} from './Row';

/**
 * Lays out buttons or tiles two to a row, and stacks those whose content needs more width.
 * On a phone, a child that contains a row with `flexGrow` measures as full width and always stacks.
 */
export const SplitRow: FC<PropsWithChildren> = ({children}) => (
  <Row isWrapping align="stretch" gap="md">
    {Children.toArray(children)
      .filter(isValidElement)
      .map(child => (
        <View key={child.key} style={styles.cell}>
          {child}
        </View>
      ))}
  </Row>
);

const styles = StyleSheet.create({
  cell: {flexGrow: 1, minWidth: '47%', maxWidth: '100%'},
});
