/** The font comes from this server, because a desktop may have no Tamil font. */
export const PAGE_STYLES = `
@font-face { font-family: 'Hind Madurai'; font-weight: 400; font-display: swap; src: url(fonts/regular.ttf); }
@font-face { font-family: 'Hind Madurai'; font-weight: 600; font-display: swap; src: url(fonts/bold.ttf); }
* { box-sizing: border-box; margin: 0; }
body { background: #f0f2f6; color: #1a1a1a; overflow-wrap: break-word;
  font: 16px/1.55 'Hind Madurai', system-ui, sans-serif; }
header { background: #fff; border-radius: 0 0 28px 28px; box-shadow: 0 4px 12px #1111110f; }
.column { display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px; max-width: 720px; margin: auto; padding: 16px; }
nav { display: flex; align-items: center; gap: 12px; }
nav strong { flex: 1; font-size: 18px; font-weight: 600; }
a { display: inline-flex; align-items: center; min-height: 48px; color: #a84700; font-weight: 600; }
nav a { padding: 0 16px; border-radius: 12px; background: #f0f2f6; color: inherit; text-decoration: none; }
.hero { padding: 24px 20px; border-radius: 20px; background: #ff7b00; }
h1 { font-size: clamp(24px, 6vw, 34px); font-weight: 600; line-height: 1.3; }
h2 { font-size: 18px; font-weight: 600; line-height: 1.4; }
p { margin-top: 8px; }
section { padding: 20px; border-radius: 16px; background: #fff; }
section p { color: #444b58; }
#contact { background: #1e293b; color: #fff; }
#contact p { color: inherit; }
footer { padding-bottom: 24px; text-align: center; }
`;

export const LOGO_SVG = `<svg width="40" height="40" viewBox="0 0 96 96" aria-hidden="true">
<rect width="96" height="96" rx="24" fill="#ff7b00"/>
<path d="M26 22a4 4 0 0 1 4-4h36a4 4 0 0 1 4 4v57l-7.3-5-7.4 5-7.3-5-7.3 5-7.4-5-7.3 5z" fill="#fff"/>
<path d="M38 31h20M38 40h20M42 31c14 0 14 18 0 18h-3l15 14" fill="none" stroke="#1a1a1a" stroke-width="4.5" stroke-linecap="round" stroke-linejoin="round"/>
</svg>`;
