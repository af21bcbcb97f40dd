import { GamepadIcon } from '@solar-icons/react-native/linear/gamepad';
import { GlobalIcon } from '@solar-icons/react-native/linear/global';
import { ChatRoundLineIcon } from '@solar-icons/react-native/linear/chat-round-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DATA_LANGUAGES, LANGUAGE_AUTONYMS, REGIONS, UI_LANGUAGES } from 'domain/locale';
import { setUiLanguage, useSettingsStore } from 'stores/settings';
import { OptionSheet } from 'ui/components/OptionSheet';
import { SettingRow } from 'ui/components/SettingRow';

function createOption(value, label, description) {
    return { value, label, description: description === label ? undefined : description };
}

/** The first three rows of the preferences card: interface language, game data language and region. */
export function PreferenceRows() {
    const { t } = useTranslation();
    const { uiLanguage, dataLanguage, region } = useSettingsStore();

    return (
        <>
            <OptionRow
                isFirst
                icon={ChatRoundLineIcon}
                title={t('settings.uiLanguage')}
                options={UI_LANGUAGES.map((value) => ({ value, label: LANGUAGE_AUTONYMS[value] }))}
                value={uiLanguage}
                onChange={setUiLanguage}
            />
            <OptionRow
                icon={GamepadIcon}
                title={t('settings.dataLanguage')}
                description={t('settings.dataLanguageDescription')}
                options={DATA_LANGUAGES.map((value) =>
                    createOption(value, t(`settings.languages.${value}`), LANGUAGE_AUTONYMS[value])
                )}
                value={dataLanguage}
                onChange={(value) => useSettingsStore.save({ dataLanguage: value })}
            />
            <OptionRow
                icon={GlobalIcon}
                title={t('settings.region')}
                options={REGIONS.map((value) =>
                    createOption(value, t(`common.regions.${value}`), t(`common.regionNames.${value}`))
                )}
                value={region}
                onChange={(value) => useSettingsStore.save({ region: value })}
            />
        </>
    );
}

function OptionRow({ title, options, value, onChange, ...rowProps }) {
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <SettingRow
                title={title}
                value={options.find((option) => option.value === value).label}
                onPress={() => setIsOpen(true)}
                {...rowProps}
            />
            <OptionSheet
                visible={isOpen}
                onClose={() => setIsOpen(false)}
                title={title}
                options={options}
                value={value}
                onChange={onChange}
            />
        </>
    );
}
