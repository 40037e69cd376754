import type { ComponentProps, ComponentType, ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { contentColumn, spacing } from '../theme';
import { AppText, LONG_TITLE_LENGTH } from './AppText';
import { Row } from './Row';

// Keeps a focused field's padding and error message visible above the footer.
const FOCUSED_FIELD_MARGIN = 56;
// A list mounts the rows of the visible viewport, and of two viewports above and below.
const RENDERED_VIEWPORT_COUNT = 5;

export interface ScreenListProps {
  ListHeaderComponent: ReactElement;
  ItemSeparatorComponent: ComponentType;
  contentContainerStyle: StyleProp<ViewStyle>;
  keyboardShouldPersistTaps: 'handled';
  keyboardDismissMode: 'on-drag';
  windowSize: number;
}

export interface ScreenBodyProps {
  title?: string;
  /** A control at the end of the title's line. */
  titleAction?: ReactNode;
  children?: ReactNode;
  /** Renders a list as the body. Spread `listProps` onto it: `title` and `children` become its header. */
  renderList?: (listProps: ScreenListProps) => ReactNode;
  /** Makes the body a non-scrolling view without margins, for a camera preview or a photo. */
  isFullBleed?: boolean;
  scrollViewProps?: Pick<ComponentProps<typeof KeyboardAwareScrollView>, 'ref' | 'onContentSizeChange'>;
}

interface MeasuredBodyProps extends ScreenBodyProps {
  footerHeight: number;
  bottomPadding: number;
}

export function ScreenBody({
  title,
  titleAction,
  children,
  renderList,
  isFullBleed,
  scrollViewProps,
  footerHeight,
  bottomPadding,
}: MeasuredBodyProps) {
  const containerStyle = [styles.container, { paddingBottom: bottomPadding }];
  const content = (
    <>
      {!!title && (
        <Row justify="space-between">
          <AppText role="heading" variant={title.length > LONG_TITLE_LENGTH ? 'heading' : 'title'}>
            {title}
          </AppText>
          {titleAction}
        </Row>
      )}
      {children}
    </>
  );

  if (isFullBleed) return <View style={styles.fullBleed}>{content}</View>;
  if (renderList) {
    return renderList({
      ListHeaderComponent: <View style={styles.listHeader}>{content}</View>,
      ItemSeparatorComponent: ItemSeparator,
      contentContainerStyle: containerStyle,
      keyboardShouldPersistTaps: 'handled',
      keyboardDismissMode: 'on-drag',
      windowSize: RENDERED_VIEWPORT_COUNT,
    });
  }
  return (
    <KeyboardAwareScrollView
      {...scrollViewProps}
      bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={[containerStyle, styles.stack]}
    >
      {content}
    </KeyboardAwareScrollView>
  );
}

function ItemSeparator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  container: { ...contentColumn, flexGrow: 1 },
  stack: { gap: spacing.md },
  listHeader: { gap: spacing.md, paddingBottom: spacing.md },
  separator: { height: spacing.md },
  fullBleed: { flex: 1, pointerEvents: 'box-none' },
});
