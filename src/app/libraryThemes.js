import { DarkTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme } from 'react-native-paper';
import { colors, fonts } from 'assets/theme';

export const paperTheme = {
    ...MD3DarkTheme,
    fonts: configureFonts({ config: { fontFamily: fonts.medium, fontWeight: 'normal', letterSpacing: 0 } }),
    colors: {
        ...MD3DarkTheme.colors,
        primary: colors.accent,
        onPrimary: colors.textOnAccent,
        background: colors.background,
        surface: colors.sheet,
        onSurface: colors.text,
        surfaceVariant: colors.sheet,
        onSurfaceVariant: colors.textSecondary,
        inverseSurface: colors.sheet,
        inverseOnSurface: colors.text,
        inversePrimary: colors.accent,
        outline: colors.outline,
        error: colors.negative,
        backdrop: colors.backdrop
    }
};

export const navigationTheme = {
    ...DarkTheme,
    colors: {
        ...DarkTheme.colors,
        primary: colors.accent,
        background: colors.background,
        card: colors.tabBar,
        text: colors.text,
        border: colors.border
    }
};
