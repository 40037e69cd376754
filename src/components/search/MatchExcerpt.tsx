import { markExcerpt } from '../../services/search/markMatches';
import { MarkedText } from './MarkedText';

/** Secondary text that is shown only if it holds a match. */
export function MatchExcerpt({ text, query }: { text: string; query: string }) {
  if (query === '') return null;
  const segments = markExcerpt(text, query);
  if (!segments.some((segment) => segment.isMatch)) return null;
  return <MarkedText variant="caption" color="muted" numberOfLines={2} segments={segments} />;
}
