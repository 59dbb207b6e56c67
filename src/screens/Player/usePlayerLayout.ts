import { useWindowDimensions } from 'react-native';
import { useIsStacked, useTextScale } from '../../theme/textScale';

/**
 * `regular`: a photo, and every action in the footer.
 * `compact`: a thumbnail, and the secondary actions scroll with the text.
 * `minimal`: Map, Ask and Camera scroll too.
 */
type PlayerLayout = 'regular' | 'compact' | 'minimal';

/** The screen heights, at text scale 1, that leave about six transcript lines. */
const MIN_REGULAR_HEIGHT = 700;
const MIN_COMPACT_HEIGHT = 450;
/** Above this scale, three German button labels do not fit in one row. */
const MAX_COMPACT_TEXT_SCALE = 1.5;

export function usePlayerLayout(): PlayerLayout {
  const isStacked = useIsStacked();
  const textScale = useTextScale();
  const height = useWindowDimensions().height / textScale;
  if (height < MIN_COMPACT_HEIGHT || textScale > MAX_COMPACT_TEXT_SCALE) {
    return 'minimal';
  }
  return isStacked || height < MIN_REGULAR_HEIGHT ? 'compact' : 'regular';
}
