export const colors = {
  navy: '#121358',
  tint: '#EEEEF5',
  tintStrong: '#E4E5F0',
  money: '#FACC15',
  onNavy: '#FFFFFF',
  onNavySoft: '#D8DAEB',
  raisedOnNavy: '#373873',
  page: '#F9FAFB',
  card: '#FFFFFF',
  band: '#EBEDF0',
  tabBar: '#F5F7FA',
  grey: '#F3F4F6',
  hairline: '#E5E7EB',
  outline: '#D1D5DB',
  fieldBorder: '#8A8CB0',
  text: '#111827',
  secondary: '#4B5563',
  placeholder: '#6B7280',
  good: '#047857',
  goodTint: '#D1FAE5',
  warn: '#92400E',
  warnTint: '#FEF3C7',
  bad: '#B91C1C',
  badTint: '#FEE2E2',
  danger: '#DC2626',
  dark: '#1F2937',
  scrim: 'rgba(0, 0, 0, 0.55)',
} as const;
export type Color = keyof typeof colors;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const radius = { sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, sheet: 32, round: 999 } as const;

export const size = {
  /** The smallest thing that a thumb is asked to hit. */
  target: 44,
  tile: 48,
  control: 56,
  tabBar: 72,
  /** The app's width in a wide browser window. */
  column: 430,
} as const;

export const shadows = {
  card: '0 2px 8px rgba(0, 0, 0, 0.05)',
  floating: '0 4px 12px rgba(18, 19, 88, 0.3)',
} as const;

/** Lines are at least 1.35 times their text, which Devanagari's marks above and below need. */
export const typography = {
  display: { fontSize: 24, lineHeight: 33, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 25, fontWeight: '700' },
  input: { fontSize: 17, fontWeight: '400' },
  title: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  label: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  control: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  small: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  badge: { fontSize: 12, lineHeight: 17, fontWeight: '700' },
} as const;
