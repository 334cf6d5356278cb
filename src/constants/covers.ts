import type { BookKind } from '../domain/entities';

/** One SVG document per book kind, 120 × 170 units. The upper half is plain, for the title. */
export const COVER_ARTWORK: Record<BookKind, string> = {
  memoir: `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 120 170">
    <rect width="120" height="170" fill="#3730A3"/>
    <circle cx="80" cy="122" r="21" fill="#FBBF24"/>
    <path d="M0 128C26 110 48 118 70 130S106 138 120 128V170H0Z" fill="#6366F1"/>
    <path d="M0 150C30 154 50 138 78 142S108 150 120 148V170H0Z" fill="#A5B4FC"/>
    <rect width="7" height="170" fill="#000" opacity=".2"/>
    <rect x="7" width="1" height="170" fill="#fff" opacity=".22"/>
  </svg>`,
  familyHistory: `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 120 170">
    <rect width="120" height="170" fill="#115E59"/>
    <path d="M64 170V118" stroke="#99F6E4" stroke-width="2"/>
    <path transform="translate(64 120) rotate(0)" d="M0 0C-8-7-7-19 0-26C7-19 8-7 0 0Z" fill="#FBBF24"/>
    <path transform="translate(64 134) rotate(-52)" d="M0 0C-8-7-7-19 0-26C7-19 8-7 0 0Z" fill="#5EEAD4"/>
    <path transform="translate(64 134) rotate(52)" d="M0 0C-8-7-7-19 0-26C7-19 8-7 0 0Z" fill="#2DD4BF"/>
    <path transform="translate(64 150) rotate(-62)" d="M0 0C-8-7-7-19 0-26C7-19 8-7 0 0Z" fill="#2DD4BF"/>
    <path transform="translate(64 150) rotate(62)" d="M0 0C-8-7-7-19 0-26C7-19 8-7 0 0Z" fill="#5EEAD4"/>
    <path transform="translate(64 165) rotate(-72)" d="M0 0C-8-7-7-19 0-26C7-19 8-7 0 0Z" fill="#14B8A6"/>
    <path transform="translate(64 165) rotate(72)" d="M0 0C-8-7-7-19 0-26C7-19 8-7 0 0Z" fill="#14B8A6"/>
    <rect width="7" height="170" fill="#000" opacity=".2"/>
    <rect x="7" width="1" height="170" fill="#fff" opacity=".22"/>
  </svg>`,
  livedExperience: `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 120 170">
    <rect width="120" height="170" fill="#9F1239"/>
    <circle cx="64" cy="170" r="66" fill="#BE123C"/>
    <circle cx="64" cy="170" r="50" fill="#F43F5E"/>
    <circle cx="64" cy="170" r="34" fill="#FDA4AF"/>
    <circle cx="64" cy="170" r="18" fill="#FEF3C7"/>
    <rect width="7" height="170" fill="#000" opacity=".2"/>
    <rect x="7" width="1" height="170" fill="#fff" opacity=".22"/>
  </svg>`,
  novel: `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 120 170">
    <rect width="120" height="170" fill="#1E1B4B"/>
    <circle cx="90" cy="106" r="11" fill="#FDE68A"/>
    <circle cx="95" cy="102" r="10" fill="#1E1B4B"/>
    <circle cx="26" cy="102" r="1.2" fill="#fff"/>
    <circle cx="58" cy="96" r="1" fill="#fff"/>
    <circle cx="68" cy="116" r="1.2" fill="#fff"/>
    <path d="M0 156L38 118L68 148L86 132L120 162V170H0Z" fill="#6D28D9"/>
    <path d="M20 170L62 140L104 170Z" fill="#A78BFA"/>
    <rect width="7" height="170" fill="#000" opacity=".2"/>
    <rect x="7" width="1" height="170" fill="#fff" opacity=".22"/>
  </svg>`,
};
