import Clipboard from '@react-native-clipboard/clipboard';
import { Share } from 'react-native';

/** Exchanges text with other apps, through the clipboard or the system's share sheet. */
export const clipboard = {
    getText: () => Clipboard.getString(),
    setText: (text) => Clipboard.setString(text),
    async shareText(text) {
        await Share.share({ message: text });
    }
};
