import { DarkTheme } from '@react-navigation/native';
import { configureFonts, DefaultTheme } from 'react-native-paper';
import { colors, fonts, withAlpha } from 'assets/theme';

// Paper's Babel plugin cannot import MD3DarkTheme by itself, so extending it would bundle every component.
export const paperTheme = {
    ...DefaultTheme,
    dark: true,
    fonts: configureFonts({ config: { fontFamily: fonts.medium, fontWeight: 'normal', letterSpacing: 0 } }),
    colors: {
        ...DefaultTheme.colors,
        primary: colors.accent,
        onPrimary: colors.textOnAccent,
        background: colors.background,
        surface: colors.sheet,
        onSurface: colors.text,
        surfaceVariant: colors.sheet,
        onSurfaceVariant: colors.textSecondary,
        surfaceDisabled: colors.fillStrong,
        onSurfaceDisabled: withAlpha(colors.text, 0.38),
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
