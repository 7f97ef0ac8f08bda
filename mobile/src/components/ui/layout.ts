import { StyleSheet } from 'react-native';
import { colors, radius, shadows, size, space } from '@/constants/tokens';

/** Arrangements and surfaces that many components share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1, flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  /** A row that breaks when text is large or the screen is narrow. */
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  spread: { justifyContent: 'space-between' },
  stack: { gap: space.sm },
  list: { padding: space.lg, gap: space.md },
  form: { padding: space.lg, gap: space.lg },
  column: { flex: 1, width: '100%', maxWidth: size.column, alignSelf: 'center' },
  card: {
    padding: space.lg,
    gap: space.sm,
    borderRadius: radius.xl,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  /** On a card that is new or unread. The padding gives back what the border takes. */
  unread: { padding: space.lg - 2, borderWidth: 2, borderColor: colors.navy },
  hero: { padding: space.lg, gap: space.sm, borderRadius: radius.xl, backgroundColor: colors.navy },
  iconTile: {
    width: size.tile,
    height: size.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.tint,
  },
  /** The box of a text field, or of a button that looks like one. */
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.control,
    paddingHorizontal: space.lg,
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.page,
  },
  fieldFocused: {
    paddingHorizontal: space.lg - 1,
    borderWidth: 2,
    borderColor: colors.navy,
    backgroundColor: colors.card,
  },
  fieldInvalid: { borderColor: colors.bad },
});
