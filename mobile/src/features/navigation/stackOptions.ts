import { colors } from '../../theme';

/** Screens draw their own header. */
export const STACK_OPTIONS = { headerShown: false, contentStyle: { backgroundColor: colors.background } };
