import { Children, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, useStyles, type Palette } from '../theme';
import { Card } from './Card';

/** A card of rows with dividers between them. */
export function ListGroup({ children }: PropsWithChildren) {
  const styles = useStyles(createStyles);
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.group}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divider}>
          {row}
        </View>
      ))}
    </Card>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    group: { gap: 0, padding: 0 },
    divider: { borderTopWidth: sizes.border, borderTopColor: palette.border },
  });
}
