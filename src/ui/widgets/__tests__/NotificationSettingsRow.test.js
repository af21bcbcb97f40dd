import { fireEvent, screen } from '@testing-library/react-native';
import { createStandInServices } from 'dev/services';
import { renderScreen } from 'dev/testing/renderApp';
import { NotificationSettingsRow } from '../NotificationSettingsRow';

const renderRow = (permission) =>
    renderScreen(<NotificationSettingsRow />, { services: createStandInServices({ permission }) });

describe('NotificationSettingsRow', () => {
    it('asks a player who has not been asked yet', async () => {
        await renderRow('undetermined');

        fireEvent.press(await screen.findByRole('button', { name: /^Notifications, Not asked yet/ }));

        expect(await screen.findByRole('button', { name: /^Notifications, On/ })).toBeOnTheScreen();
    });

    it('opens the system settings after a denial', async () => {
        const { services } = await renderRow('denied');

        fireEvent.press(await screen.findByRole('button', { name: /^Notifications, Off/ }));

        expect(services.device.getOpenSettingsCount()).toBe(1);
    });
});
