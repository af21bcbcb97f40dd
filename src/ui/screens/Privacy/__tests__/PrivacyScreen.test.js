import { readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { en } from 'assets/locales/en';
import { renderScreen } from 'dev/testing/renderApp';
import { PrivacyScreen } from '../PrivacyScreen';

const sections = Object.values(en.privacy.sections);

test('shows every section of the policy', async () => {
    await renderScreen(<PrivacyScreen />);

    expect(sections.filter(({ text }) => !screen.queryByText(text))).toEqual([]);
});

test('has the same text as docs/privacy.md', () => {
    const publishedText = readFileSync('docs/privacy.md', 'utf8');

    expect(sections.filter(({ text }) => !publishedText.includes(text))).toEqual([]);
});
