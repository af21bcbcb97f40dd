import { screen } from '@testing-library/react-native';
import { renderScreen } from 'dev/testing/renderApp';
import { TalentText } from 'ui/widgets/talents/TalentText';

const talent = { descriptions: ['Deals damage.\n\nCastable while moving.'] };
const EXACT_WHITESPACE = { normalizer: (text) => text };

it('keeps the paragraphs of the full text', async () => {
    await renderScreen(<TalentText talent={talent} rank={1} />);

    expect(screen.getByText('Deals damage.\n\nCastable while moving.', EXACT_WHITESPACE)).toBeOnTheScreen();
});

it('joins the paragraphs of a text with a line limit', async () => {
    await renderScreen(<TalentText talent={talent} rank={1} numberOfLines={2} />);

    expect(screen.getByText('Deals damage. Castable while moving.', EXACT_WHITESPACE)).toBeOnTheScreen();
});
