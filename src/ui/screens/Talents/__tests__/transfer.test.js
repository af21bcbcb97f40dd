import { act, fireEvent, screen } from '@testing-library/react-native';
import { createProblem } from 'dev/testing/renderApp';
import { press, renderCalculator } from 'dev/testing/renderCalculator';
import { fireTalents, frostTalents } from 'dev/testing/talentFixtures';
import { encodeLoadout } from 'domain/talents/loadoutCodec';
import { useTalentDraftStore } from 'stores/talentDraft';

const fireContent = { heroTreeId: 41, nodes: [{ nodeId: 203, rank: 3 }] };
const fireCode = encodeLoadout(fireTalents, fireContent);
const frostCode = encodeLoadout(frostTalents, { heroTreeId: 39, nodes: [{ nodeId: 150, rank: 1 }] });
const editedDraft = { nodes: [{ nodeId: 102, rank: 1 }], isEdited: true };

async function importText(text) {
    await press('Import and export');
    fireEvent.changeText(await screen.findByLabelText('Loadout string'), text);
    await press('Import');
}

it('imports a string from the clipboard', async () => {
    const { services } = await renderCalculator();
    services.clipboard.setText(`\n ${fireCode} \n`);

    await press('Import and export');
    await press('Paste');
    await screen.findByDisplayValue(fireCode);
    await press('Import');

    expect(await screen.findByRole('tab', { name: 'Spec 3/34' })).toBeOnTheScreen();
});

it.each([
    ['truncated', fireCode.slice(0, -3), /^This string is cut short/],
    ['overlong', fireCode + fireCode, /^This string is too long/],
    ['outdated', `B${fireCode.slice(1)}`, /^This string is from an earlier patch/],
    ['foreign', '!WA:2!abc', "That isn't a talent loadout string."],
    [
        'unknown-spec',
        encodeLoadout({ ...fireTalents, specId: 9999 }, fireContent),
        "That isn't a talent loadout string."
    ]
])('explains a %s string and leaves the draft untouched', async (_kind, text, expected) => {
    await renderCalculator({
        draft: editedDraft,
        routes: { 'GET /talents/9999': createProblem(404, 'spec_not_found') }
    });

    await importText(text);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
    expect(useTalentDraftStore.getState().draft).toMatchObject(editedDraft);
});

it('offers to switch for a string of another spec', async () => {
    await renderCalculator();

    await importText(frostCode);
    await screen.findByText('Switch to Frost Mage?');
    await press('Switch');

    expect(await screen.findByRole('tab', { name: 'Spec 1/34' })).toBeOnTheScreen();
});

it('asks before an import replaces unsaved points', async () => {
    await renderCalculator({ draft: editedDraft });

    await importText(fireCode);

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('decodes against the current trees when the cached ones predate a patch', async () => {
    const { server } = await renderCalculator();
    const patchedTalents = { ...fireTalents, nodeOrder: [1, 2, 3, ...fireTalents.nodeOrder] };
    server.routes['GET /talents/63'] = patchedTalents;

    await importText(encodeLoadout(patchedTalents, fireContent));

    expect(await screen.findByRole('tab', { name: 'Spec 3/34' })).toBeOnTheScreen();
});

it('imports offline for a spec that was opened before', async () => {
    const { services } = await renderCalculator();
    act(() => services.network.setOnline(false));

    await importText(fireCode);

    expect(await screen.findByRole('tab', { name: 'Spec 3/34' })).toBeOnTheScreen();
});

it('explains that another spec needs a connection', async () => {
    const { services } = await renderCalculator();
    act(() => services.network.setOnline(false));

    await importText(frostCode);

    expect(await screen.findByText(/isn't on this phone yet/)).toBeOnTheScreen();
});

it('copies the open build', async () => {
    const { services } = await renderCalculator({ draft: fireContent });

    await press('Import and export');
    await press('Copy');

    expect(await services.clipboard.getText()).toBe(fireCode);
});

it('shares the open build', async () => {
    const { services } = await renderCalculator({ draft: fireContent });

    await press('Import and export');
    await press('Share');

    expect(services.clipboard.getSharedTexts()).toEqual([fireCode]);
});
