import { useTranslation } from 'react-i18next';
import { colors } from 'assets/theme';
import { Text } from 'ui/primitives/Text';

const NUMBER_PATTERN = /(\d+(?:[.,\u00a0]\d+)*%?)/;

/**
 * The text of one rank of a talent, with its numbers in gold.
 * @param {object} props Also accepts the props of Text.
 * @param {import('domain/talents/rules').Talent} props.talent
 * @param {number} props.rank From 1.
 */
export function TalentText({ talent, rank, ...textProps }) {
    const { t } = useTranslation();
    const description = talent.descriptions[rank - 1];
    if (!description) {
        return (
            <Text color={colors.textSecondary} {...textProps}>
                {t('talents.sheet.noText')}
            </Text>
        );
    }
    // With a line limit, a paragraph break could leave the ellipsis alone on the last line.
    const text = textProps.numberOfLines ? description.replace(/\s*\n\s*/g, ' ') : description;
    // Splitting on a captured pattern puts the numbers at the odd indexes.
    return (
        <Text {...textProps}>
            {text.split(NUMBER_PATTERN).map((part, index) =>
                index % 2 === 0 ? (
                    part
                ) : (
                    <Text key={index} color={colors.gold} weight='medium'>
                        {part}
                    </Text>
                )
            )}
        </Text>
    );
}

/**
 * Returns the cost, range, cast time and cooldown of talent as one line, or '' for a passive talent.
 * @param {import('domain/talents/rules').Talent} talent
 * @returns {string}
 */
export function formatTalentFacts({ powerCost, range, castTime, cooldown }) {
    // A passive talent has only castTime, which then says that it is passive.
    return powerCost || range || cooldown ? [powerCost, range, castTime, cooldown].filter(Boolean).join(' · ') : '';
}
