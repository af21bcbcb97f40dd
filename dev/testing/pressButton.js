import { fireEventAsync, screen } from '@testing-library/react-native';

/** Waits for the button called `name`, presses it, and waits for the updates that the press causes. */
export async function pressButton(name) {
    await fireEventAsync.press(await screen.findByRole('button', { name }));
}
