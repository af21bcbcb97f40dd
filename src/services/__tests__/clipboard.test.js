import Clipboard from '@react-native-clipboard/clipboard';
import { Share } from 'react-native';
import { clipboard } from 'services/clipboard';

jest.mock('@react-native-clipboard/clipboard', () => require('@react-native-clipboard/clipboard/jest/clipboard-mock'));

test('copies text', () => {
    clipboard.setText('C8DAAAAA');

    expect(Clipboard.setString).toHaveBeenCalledWith('C8DAAAAA');
});

test('reads copied text', async () => {
    Clipboard.getString.mockResolvedValue('C8DAAAAA');

    expect(await clipboard.getText()).toBe('C8DAAAAA');
});

test('shares text as a message', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await clipboard.shareText('C8DAAAAA');

    expect(Share.share).toHaveBeenCalledWith({ message: 'C8DAAAAA' });
});
