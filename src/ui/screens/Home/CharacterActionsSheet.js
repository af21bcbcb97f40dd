import { EyeClosedIcon } from '@solar-icons/react-native/linear/eye-closed';
import { PinIcon } from '@solar-icons/react-native/linear/pin';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from 'stores/network';
import { BottomSheet } from 'ui/components/BottomSheet';
import { SettingRow } from 'ui/components/SettingRow';

/** Pins or hides the character whose row was long-pressed. */
export function CharacterActionsSheet({ character, actions, onClose }) {
    const { t } = useTranslation();
    const isOnline = useIsOnline();

    function runAction(action) {
        onClose();
        action(character);
    }

    return (
        <BottomSheet visible title={character.name} onClose={onClose}>
            <View>
                <SettingRow
                    isFirst
                    isAction
                    icon={PinIcon}
                    title={t(character.pinned ? 'home.actions.unpin' : 'home.actions.pin')}
                    disabled={!isOnline}
                    onPress={() => runAction(actions.togglePinned)}
                />
                <SettingRow
                    isLast
                    isAction
                    icon={EyeClosedIcon}
                    title={t('home.actions.hide')}
                    description={t('home.actions.hideDescription')}
                    disabled={!isOnline}
                    onPress={() => runAction(actions.hide)}
                />
            </View>
        </BottomSheet>
    );
}
