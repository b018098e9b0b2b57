import { ARTWORK_COLORS } from '@/constants/artworkColors';
import { COLORS } from '@/constants/theme';
import { FONT_FAMILIES } from '@/constants/typography';

const colors = COLORS.light;

// Lengths are in cqw, hundredths of the page's width, because the print engines of iOS and Android
// scale absolute units differently. A page is slightly shorter than A4 so that it never overflows.
export const CATALOGUE_STYLES = `
@page { size: A4; margin: 0; }
* { box-sizing: border-box; margin: 0; font-synthesis: none; }
html { --fallback-font: serif; -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
html:lang(ja) { --fallback-font: 'Hiragino Mincho ProN', serif; }
html:lang(ko) { --fallback-font: 'Apple SD Gothic Neo', serif; word-break: keep-all; }
body { color: ${colors.textPrimary}; font-family: '${FONT_FAMILIES.regular}', var(--fallback-font); }
b { font-family: '${FONT_FAMILIES.semibold}', var(--fallback-font); font-weight: 600; }
i { font-family: '${FONT_FAMILIES.italic}', var(--fallback-font); font-weight: 400; }
h2, footer, .number { font-family: '${FONT_FAMILIES.smallCaps}', var(--fallback-font); font-weight: 400; letter-spacing: 0.04em; }
.definitions { position: absolute; width: 0; height: 0; }

.page { container-type: inline-size; position: relative; aspect-ratio: 210 / 296.8; overflow: hidden; break-inside: avoid; background: ${colors.surface}; }
.page + .page { break-before: page; }
.page > * { position: absolute; left: 8cqw; right: 8cqw; }
.cover { background: ${colors.pedestalBackground}; }
.cover .border { inset: 4cqw; padding: 5cqw; border: 0.7cqw double ${colors.borderStrong}; }
.cover img { display: block; width: 100%; height: 100%; object-fit: contain; }
header, footer, .caption { display: flex; justify-content: space-between; align-items: baseline; color: ${colors.textSecondary}; font-size: 1.5cqw; }
header { top: 5.5cqw; padding-bottom: 0.8cqw; border-bottom: 0.1cqw solid ${colors.chartMuted}; }
h2 { color: ${colors.textPrimary}; font-size: 2.4cqw; }
footer { bottom: 4.5cqw; color: ${colors.emphasis}; }
.number { color: ${colors.emphasis}; }

.grid { top: 13cqw; display: grid; grid-template-columns: repeat(3, minmax(0, 1fr)); grid-auto-rows: 39cqw; gap: 1.5cqw 3.5cqw; }
.grid article { overflow: hidden; overflow-wrap: anywhere; }
.grid .caption { margin: 1.1cqw 0 0.4cqw; }
.grid h3 { display: -webkit-box; overflow: hidden; -webkit-box-orient: vertical; -webkit-line-clamp: 5; font-size: 1.85cqw; line-height: 1.2; }
.grid h3.long { font-size: 1.4cqw; }
.grid h3:not(.long) i { display: block; }
.facts { margin-top: 0.5cqw; color: ${colors.textSecondary}; font-size: 1.35cqw; line-height: 1.25; }

.list { top: 13cqw; display: grid; grid-template: repeat(40, 2.95cqw) / repeat(2, minmax(0, 1fr)); grid-auto-flow: column; column-gap: 3.5cqw; }
.list article { display: flex; align-items: baseline; gap: 1.2cqw; white-space: nowrap; }
.list h3 { overflow: hidden; font-size: 1.5cqw; text-overflow: ellipsis; }
.list time, .list .facts { display: none; }

.picture { display: block; position: relative; width: 100%; height: 24cqw; overflow: hidden; border-radius: 1cqw; object-fit: cover; }
.picture > * { position: absolute; }
.pedestal { background: radial-gradient(circle 24cqw at 50% 52%, ${ARTWORK_COLORS.glow.join()}, ${colors.pedestalBackground}); }
.pedestal .shaft { inset: 80% 20% 0; background: linear-gradient(90deg, ${ARTWORK_COLORS.plinthShaft.join()}); }
.pedestal .surface { inset: 74% 16.5% 14%; border-radius: 50%; background: radial-gradient(closest-side, ${ARTWORK_COLORS.plinthEdge[0]}, ${ARTWORK_COLORS.plinthSurface[1]} 80%); box-shadow: 0 0.4cqw ${ARTWORK_COLORS.plinthEdge[2]}, 0 0.8cqw ${ARTWORK_COLORS.plinthEdge[3]}; }
.pedestal img { left: 23%; top: 11%; width: 54%; height: 71%; object-fit: contain; object-position: bottom; }

.motif { width: 100%; height: 100%; fill: none; stroke: currentColor; opacity: 0.15; }
.enclosure { display: flex; align-items: center; justify-content: center; border: 0.15cqw solid; background: ${colors.surface}; }
.icon { width: 7.4cqw; height: 7.4cqw; fill: none; stroke: currentColor; stroke-width: 0.9; stroke-linecap: round; stroke-linejoin: round; }
.bellJar { inset: 16% 25% 14%; border-radius: 7cqw 7cqw 0 0; }
.bellJar::before { content: ''; position: absolute; bottom: 100%; width: 1.3cqw; height: 1.3cqw; border: inherit; border-radius: 50%; background: inherit; }
.displayCase { inset: 17% 20% 28%; border-radius: 0.5cqw 0.5cqw 0 0; outline: 0.08cqw solid; outline-offset: -0.9cqw; }
.displayCase::before { content: ''; position: absolute; inset: 100% 0.8cqw -5cqw; border: solid; border-width: 0 0.6cqw; }
.bellJar::after, .displayCase::after { content: ''; position: absolute; inset: 100% -1.2cqw -1.4cqw; border-radius: 0.4cqw; background: currentColor; }
.ovalFrame { inset: 14% 23%; border-radius: 50%; outline: 0.5cqw solid; outline-offset: 0.35cqw; }
`;
