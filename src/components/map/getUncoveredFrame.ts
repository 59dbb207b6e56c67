import type { Frame, Size } from '@hereabouts/contracts';
import { SPACING } from '../../theme/tokens';

/** The part of a map between its top and bottom controls, relative to its centre. */
export function getUncoveredFrame(
  { width, height }: Size,
  topInset: number,
  bottomInset: number,
): Frame {
  return {
    left: SPACING.xs - width / 2,
    top: topInset - height / 2,
    width: width - 2 * SPACING.xs,
    height: height - topInset - bottomInset,
  };
}
