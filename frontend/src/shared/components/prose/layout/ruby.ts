import { RUBY_SCALE } from './cells';
import { isSideways, sizeOf, toGlyphs, type TextDirection } from './glyphs';
import type { Segment } from './lines';

/** Short kana are spread over their base. A reading too long for any line is set smaller. */
export function fitRuby(base: Segment, direction: TextDirection) {
  const glyphs = toGlyphs(base.ruby, direction);
  const length = sizeOf(glyphs);
  const scale = Math.min(RUBY_SCALE, (base.size + 2 * RUBY_SCALE) / length);
  const isSpread = glyphs.length > 1 && length * scale < base.size && !glyphs.some(isSideways);
  const pitch = isSpread ? base.size / length : scale;
  return { glyphs: glyphs.map(glyph => ({ ...glyph, size: glyph.size * pitch })), scale, isSpread };
}
