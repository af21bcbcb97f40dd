import { Children, createContext, useContext } from 'react';
import { Platform, Text as NativeText } from 'react-native';
import { colors, fonts, typography } from 'assets/theme';
import { joinHangulWords } from 'domain/hangul';

const MAX_FONT_SCALE = 1.5;

const IsNestedContext = createContext(false);

/**
 * Text in the app's typeface. A nested Text inherits every property that it does not set.
 *
 * @param {object} props Also accepts the props of React Native's Text.
 * @param {keyof typeof typography} [props.variant]
 * @param {keyof typeof fonts} [props.weight] Overrides the variant's weight.
 * @param {string} [props.color] A theme colour.
 * @param {'left' | 'center' | 'right'} [props.align]
 */
export function Text({ variant, weight, color, align, style, children, ...textProps }) {
    const isNested = useContext(IsNestedContext);
    const textStyle = [
        !isNested && { ...typography.body, color: colors.text },
        variant && typography[variant],
        weight && { fontFamily: fonts[weight] },
        color && { color },
        align && { textAlign: align },
        style
    ];
    return (
        <IsNestedContext value={true}>
            <NativeText
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                lineBreakStrategyIOS='hangul-word'
                style={textStyle}
                {...textProps}
            >
                {Platform.OS === 'android' ? Children.map(children, preventBreaksInWords) : children}
            </NativeText>
        </IsNestedContext>
    );
}

/** Android has no counterpart of lineBreakStrategyIOS, and wraps Korean after any syllable. */
function preventBreaksInWords(child) {
    return typeof child === 'string' ? joinHangulWords(child) : child;
}
