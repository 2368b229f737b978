import { headerPalette, lightPalette as colors } from './palettes';

// iOS lays a page out at 612 by 792 pixels and Android at 816 by 1056. Every size derives from the page width, so both print alike.
export const PRINT_STYLESHEET = `
@page { size: letter; margin: 0; }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
html { font: 1.5vw/1.3 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif; }
body { padding: 3rem 3.5rem 0; color: ${colors.text}; background: ${colors.surface}; }
p { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: hidden; overflow-wrap: anywhere; }
small { display: block; font-size: 0.85rem; font-weight: 400; color: ${colors.muted}; }
header { padding: 1.2rem 1.6rem; border-radius: 1rem; border-bottom: 0.35rem solid ${colors.accent}; background: ${colors.header}; }
header h1 { font-size: 2rem; color: ${headerPalette.text}; }
header p { -webkit-line-clamp: 1; color: ${headerPalette.muted}; }
table { width: 100%; margin: 0.8rem 0; border-collapse: collapse; table-layout: fixed; }
th, td { padding: 0.5rem; border-bottom: 1px solid ${colors.divider}; text-align: center; }
thead th { vertical-align: top; }
thead th:first-child { width: 13rem; }
tbody th { padding-left: 0; font-size: 0.9rem; font-weight: 600; text-align: left; color: ${colors.muted}; }
footer { font-size: 0.85rem; color: ${colors.muted}; }
.monogram { width: 3rem; margin: 0 auto 0.4rem; border-radius: 0.8rem; line-height: 3rem; }
.figure td { font-size: 1.5rem; font-weight: 700; }
.prose p { -webkit-line-clamp: 3; font-size: 0.85rem; }
.best { background: ${colors.successFill}; }
.best, .best small, .positive { font-weight: 700; color: ${colors.success}; }
.urgent { font-weight: 700; color: ${colors.error}; }
.muted { color: ${colors.muted}; }
.bar { margin-top: 0.2rem; border-radius: 1rem; overflow: hidden; background: ${colors.tonal}; }
.bar div { height: 0.45rem; background: ${colors.successBar}; }
`;
