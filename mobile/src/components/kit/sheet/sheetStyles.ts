import { radius, shadow, size, space } from '../../../constants/theme';
import { makeStyles } from '../../../hooks/useTheme';

export const useSheetStyles = makeStyles(({ colors }) => ({
    surface: { borderTopLeftRadius: radius.xl, borderTopRightRadius: radius.xl, backgroundColor: colors.surface },
    handle: { width: space.xl, backgroundColor: colors.inputBorder },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: space.md,
        paddingRight: space.xs,
        paddingBottom: space.xs,
    },
    title: { flex: 1, marginVertical: space.sm },
    padded: { gap: space.md, paddingHorizontal: space.md },
    stage: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
    scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
    panel: { width: '100%', maxWidth: size.page, maxHeight: '90%', paddingTop: space.sm },
    wideStage: { justifyContent: 'center' },
    widePanel: { maxWidth: size.sheet, borderRadius: radius.xl, overflow: 'hidden', boxShadow: shadow.raised },
    wideTall: { maxHeight: size.page },
    tall: { height: '90%' },
}));
