import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { SectionTitle } from './SectionTitle';

/** A `SectionTitle` for a `SectionList`, which puts no separator after a header. */
export function ListSectionHeader(titleProps: ComponentProps<typeof SectionTitle>) {
  return (
    <View style={styles.header}>
      <SectionTitle {...titleProps} />
    </View>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.md } });
