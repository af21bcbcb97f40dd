import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { renderApp } from 'dev/testing/renderApp';
import { findHeader, getNode, press, renderCalculator, TALENT_ROUTES } from 'dev/testing/renderCalculator';
import * as rules from 'domain/talents/rules';

const createDraft = (ranks) => ({
    nodes: Object.entries(ranks).map(([nodeId, rank]) => ({ nodeId: Number(nodeId), rank })),
    isEdited: true
});

const findTab = (name) => screen.findByRole('tab', { name });

afterEach(() => jest.restoreAllMocks());

describe('picking', () => {
    it('opens the trees after a class, a spec and a hero tree', async () => {
        await renderApp({ settings: { isGuest: true }, routes: TALENT_ROUTES });

        await press('Mage', 'radio');
        await press('Fire', 'radio');
        await press('Sunfury', 'radio');

        expect(await findHeader('Sunfury · New build')).toBeOnTheScreen();
    });

    it("returns to the previous step on Android's back button", async () => {
        const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
        await renderApp({ settings: { isGuest: true }, routes: TALENT_ROUTES });
        await press('Mage', 'radio');
        const [, handleBackPress] = addEventListener.mock.lastCall;

        act(() => {
            handleBackPress();
        });

        expect(await screen.findByText('Choose a class')).toBeOnTheScreen();
    });

    it('keeps the points when only the hero tree changes', async () => {
        await renderCalculator({ draft: createDraft({ 102: 1 }) });

        await press(/Change specialization/);
        await press('Fire', 'radio');
        await press('Frostfire', 'radio');

        expect(await findHeader('Frostfire · Not saved')).toBeOnTheScreen();
        expect(await findTab('Class 1/5')).toBeOnTheScreen();
    });

    it('keeps unsaved points when the player declines to change spec', async () => {
        await renderCalculator({ draft: createDraft({ 102: 1 }) });

        await press(/Change specialization/);
        await press('Frost', 'radio');
        await press('Sunfury', 'radio');
        await press('Keep editing');
        await press('Close');

        expect(await findTab('Class 1/5')).toBeOnTheScreen();
    });

    it('offers the hero trees on the hero tab of a build that has none', async () => {
        await renderCalculator({ draft: { heroTreeId: null } });

        await press('Hero 0/13', 'tab');
        await press('Sunfury', 'radio');

        expect(getNode('Sunfury Root')).toBeOnTheScreen();
    });

    it('restores the unsaved draft after a restart', async () => {
        const { services } = await renderCalculator();
        fireEvent.press(getNode('Blink'));
        screen.unmount();

        await renderApp({ services, routes: TALENT_ROUTES });

        expect(await findTab('Class 1/5')).toBeOnTheScreen();
    });
});

describe('a tap', () => {
    it('adds a rank', async () => {
        await renderCalculator();

        fireEvent.press(getNode('Warding'));

        expect(getNode('Warding')).toHaveAccessibleName('Warding, rank 1 of 2');
    });

    it('renders only the nodes whose state changes', async () => {
        await renderCalculator();
        const getNodeName = jest.spyOn(rules, 'getNodeName');

        fireEvent.press(getNode('Blink'));

        expect(getNodeName.mock.calls.map(([node]) => node.id)).toEqual([102, 104]);
    });

    it('shows the text of a node at its maximum rank and changes nothing', async () => {
        await renderCalculator({ draft: createDraft({ 103: 2 }) });

        fireEvent.press(getNode('Warding'));

        expect(await screen.findByText('Rank 2 of 2 · Passive')).toBeOnTheScreen();
    });

    it('asks which option of a choice to take', async () => {
        await renderCalculator({ draft: createDraft({ 102: 1 }) });

        fireEvent.press(getNode('Shimmer'));
        await press('Floes', 'radio');

        expect(await screen.findByRole('button', { name: 'Floes, rank 1 of 1' })).toBeOnTheScreen();
    });

    it.each([
        ['Mirror', {}, 'Mirror needs Warding at rank 2 or Shimmer / Floes first.'],
        ['Nova', { 102: 1 }, 'Spend 2 more points above the line to unlock Nova.'],
        ['Shimmer', { 102: 1, 103: 2, 105: 1, 106: 1 }, /^All 5 points in this tree are spent/]
    ])('on %s is refused with the reason', async (name, ranks, expected) => {
        await renderCalculator({ draft: createDraft(ranks) });

        fireEvent.press(getNode(name));

        expect(await screen.findByText(expected)).toBeOnTheScreen();
        expect(getNode(name)).toHaveAccessibleName(/rank 0/);
    });
});

describe('a long-press', () => {
    it('removes one rank and shows the current and the next text', async () => {
        await renderCalculator({ draft: createDraft({ 103: 2 }) });

        fireEvent(getNode('Warding'), 'longPress');

        expect(await screen.findByText('Warding adds 5% power.')).toBeOnTheScreen();
        expect(screen.getByText('Warding adds 10% power.')).toBeOnTheScreen();
    });

    it.each([
        ['Warding', { 103: 2, 105: 1 }, 'Mirror depends on Warding. Remove Mirror first.'],
        ['Blink', { 102: 1, 103: 2, 106: 1 }, /^Nova needs this point/]
    ])('on %s is refused with the name of the dependent talent', async (name, ranks, expected) => {
        await renderCalculator({ draft: createDraft(ranks) });

        fireEvent(getNode(name), 'longPress');

        expect(await screen.findByText(expected)).toBeOnTheScreen();
    });

    it('opens a sheet that can add a rank', async () => {
        await renderCalculator();

        fireEvent(getNode('Warding'), 'longPress');
        await press('Add rank');

        expect(await screen.findByText('Rank 1 of 2 · Passive')).toBeOnTheScreen();
    });

    it('says why a locked talent cannot be taken', async () => {
        await renderCalculator({ draft: createDraft({ 102: 1 }) });

        fireEvent(getNode('Nova'), 'longPress');

        expect(await screen.findByText('Spend 2 more points above the line to unlock Nova.')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Add rank' })).toBeDisabled();
    });

    it('does not let a locked choice be taken', async () => {
        await renderCalculator();

        fireEvent(getNode('Shimmer'), 'longPress');
        await press('Floes', 'radio');

        expect(await screen.findByText('Shimmer / Floes needs Blink first.')).toBeOnTheScreen();
    });
});

describe('the toolbar', () => {
    it('undoes one edit at a time', async () => {
        await renderCalculator();
        fireEvent.press(getNode('Blink'));
        fireEvent.press(getNode('Warding'));

        await press('Undo');

        expect(await findTab('Class 1/5')).toBeOnTheScreen();
    });

    it('asks before it resets unsaved points', async () => {
        await renderCalculator({ draft: createDraft({ 102: 1, 201: 1 }) });

        await press('Reset');
        await screen.findByText('Reset all three trees?');
        await press('Reset');

        expect(await findTab('Class 0/5')).toBeOnTheScreen();
        expect(await findTab('Spec 0/34')).toBeOnTheScreen();
    });

    it('shows the text of a found talent', async () => {
        await renderCalculator();

        await press('Find a talent');
        fireEvent.changeText(await screen.findByLabelText('Name or text'), 'kindl');
        await press('Kindling, Fire');

        expect(await screen.findByText('Rank 0 of 1 · Passive')).toBeOnTheScreen();
    });
});
