import type { ComponentProps } from 'react';
import { Text } from 'react-native';
import type { TextSegment } from '../../services/search/markMatches';
import { usePalette } from '../../theme';
import { AppText } from '../AppText';

interface MarkedTextProps extends ComponentProps<typeof AppText> {
  segments: TextSegment[];
}

export function MarkedText({ segments, ...textProps }: MarkedTextProps) {
  const palette = usePalette();
  if (!segments.some((segment) => segment.isMatch))
    return <AppText {...textProps}>{segments[0]?.text}</AppText>;

  const matchStyle = { backgroundColor: palette.warning.fill, color: palette.onFill };
  return (
    <AppText {...textProps}>
      {segments.map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text key={index} style={matchStyle}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}
