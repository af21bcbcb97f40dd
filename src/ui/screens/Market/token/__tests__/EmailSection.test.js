import { focusManager } from '@tanstack/react-query';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from 'dev/testing/pressButton';
import { createProblem, renderScreen } from 'dev/testing/renderApp';
import { EmailSection } from '../EmailSection';

const ADDRESS = 'player@example.com';

async function openSheet(subscription, routes) {
    const allRoutes = { 'GET /alert-email': subscription, ...routes };
    const environment = await renderScreen(<EmailSection />, { session: true, routes: allRoutes });
    await pressButton(/^Alerts by email/);
    return environment;
}

async function submitField(label, text, buttonName) {
    await fireEventAsync.changeText(await screen.findByLabelText(label), text);
    await pressButton(buttonName);
}

describe('EmailSection', () => {
    it('disappears when the server can no longer send mail', async () => {
        const options = { session: true, routes: { 'GET /alert-email': { status: 'none' } } };
        const { server } = await renderScreen(<EmailSection />, options);
        await screen.findByText('Alerts by email');
        server.routes['GET /alert-email'] = { status: 'unavailable' };
        focusManager.setFocused(false);

        focusManager.setFocused(true);

        await waitFor(() => expect(screen.queryByText('Alerts by email')).toBeNull());
    });

    it('requests a code for the trimmed address, in the interface language', async () => {
        const routes = { 'PUT /alert-email': ({ body }) => ({ status: 'pending', ...body }) };
        const { server } = await openSheet({ status: 'none' }, routes);

        await submitField('Email address', ` ${ADDRESS} `, 'Send code');

        await screen.findByLabelText('Confirmation code');
        expect(server.getRequests('PUT /alert-email')[0].body).toEqual({ address: ADDRESS, language: 'en' });
    });

    it('refuses an invalid address at the field', async () => {
        await openSheet({ status: 'none' });

        await submitField('Email address', 'player', 'Send code');

        expect(await screen.findByText('Enter an address such as name@example.com.')).toBeOnTheScreen();
    });

    it('reports the limit on codes without retrying', async () => {
        const routes = { 'PUT /alert-email': createProblem(429, 'email_rate_limited') };
        const { server } = await openSheet({ status: 'pending', address: ADDRESS }, routes);

        await pressButton('Send a new code');

        expect(await screen.findByText(/We've sent several codes already/)).toBeOnTheScreen();
        expect(server.getRequests('PUT /alert-email')).toHaveLength(1);
    });

    it('accepts a pasted code with spaces', async () => {
        const routes = { 'POST /alert-email/confirm': { status: 'confirmed', address: ADDRESS } };
        const { server } = await openSheet({ status: 'pending', address: ADDRESS }, routes);

        await submitField('Confirmation code', '123 456 ', 'Confirm');

        await screen.findByText('Email alerts are on');
        expect(server.getRequests('POST /alert-email/confirm')[0].body).toEqual({ code: '123456' });
    });

    it('deletes a confirmed address', async () => {
        await openSheet({ status: 'confirmed', address: ADDRESS }, { 'DELETE /alert-email': undefined });

        await pressButton('Stop email alerts');

        expect(await screen.findByRole('button', { name: /^Alerts by email, Off/ })).toBeOnTheScreen();
    });
});
