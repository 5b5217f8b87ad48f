import { createStyles } from '@/theme/theme'
import { MIN_TOUCH_SIZE, radius, spacing, typography } from '@/theme/tokens'

export const useFieldStyles = createStyles((colors) => ({
  box: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.field,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.destructive, boxShadow: `inset 0 0 0 1px ${colors.destructive}` },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: 10,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.foreground,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  multiline: { minHeight: 76, textAlignVertical: 'top' },
  trailing: { flexDirection: 'row', marginRight: -14, marginVertical: -1 },
}))
