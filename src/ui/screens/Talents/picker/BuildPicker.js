import { AltArrowLeftIcon } from '@solar-icons/react-native/linear/alt-arrow-left';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';
import { useClasses } from 'api/gamedata';
import { useSpecTalents } from 'api/talents';
import { colors } from 'assets/theme';
import { findSpec } from 'domain/talents/build';
import { Chip } from 'ui/components/Chip';
import { SectionTitle } from 'ui/components/SectionTitle';
import { SkeletonRows } from 'ui/components/SkeletonRows';
import { useSpecTitle } from 'ui/hooks/useSpecTitle';
import { Icon } from 'ui/primitives/Icon';
import { QueryView } from 'ui/widgets/QueryView';
import { ClassGrid, ClassGridSkeleton } from './ClassGrid';
import { HeroTreeCards } from './HeroTreeCards';
import { SpecCards } from './SpecCards';

const STEP_COUNT = 3;

/**
 * Picks a class, then a spec, then a hero tree. With a draft it starts at the specs of the draft's class.
 * @param {object} props
 * @param {import('stores/talentDraft').TalentDraft} [props.draft]
 * @param {(choice: {specId: number, heroTreeId: number}) => void} props.onPick
 */
export function BuildPicker({ draft, onPick }) {
    return (
        <QueryView query={useClasses()} skeleton={<ClassGridSkeleton />}>
            {({ classes }) => <PickerSteps classes={classes} draft={draft} onPick={onPick} />}
        </QueryView>
    );
}

function PickerSteps({ classes, draft, onPick }) {
    const { t } = useTranslation();
    const formatSpecTitle = useSpecTitle();
    const draftClass = findSpec(classes, draft?.specId)?.playableClass;
    const [playableClass, setPlayableClass] = useState(draftClass);
    const [spec, setSpec] = useState();

    if (!playableClass) {
        return (
            <>
                <StepHeader step={1} title={t('talents.picker.class')} />
                <ClassGrid classes={classes} selectedId={draftClass?.id} onSelect={setPlayableClass} />
            </>
        );
    }
    if (!spec) {
        return (
            <>
                <StepHeader
                    step={2}
                    title={t('talents.picker.spec')}
                    backLabel={t('talents.picker.allClasses')}
                    onBack={() => setPlayableClass(undefined)}
                />
                <SpecCards playableClass={playableClass} selectedId={draft?.specId} onSelect={setSpec} />
            </>
        );
    }
    return (
        <>
            <StepHeader
                step={3}
                title={t('talents.picker.heroTree')}
                backLabel={formatSpecTitle({ specName: spec.name, className: playableClass.name })}
                onBack={() => setSpec(undefined)}
            />
            <HeroTreeStep
                specId={spec.id}
                selectedId={spec.id === draft?.specId ? draft.heroTreeId : null}
                onSelect={(heroTreeId) => onPick({ specId: spec.id, heroTreeId })}
            />
        </>
    );
}

function HeroTreeStep({ specId, ...cardProps }) {
    return (
        <QueryView
            query={useSpecTalents(specId)}
            skeleton={<SkeletonRows count={2} />}
            showBanner={false}
            errorArea='talents'
            compact
        >
            {(talents) => <HeroTreeCards talents={talents} {...cardProps} />}
        </QueryView>
    );
}

function StepHeader({ step, title, backLabel, onBack }) {
    const { t } = useTranslation();
    return (
        <View>
            {onBack && <BackChip label={backLabel} onBack={onBack} />}
            <SectionTitle title={title} detail={t('talents.picker.step', { step, total: STEP_COUNT })} />
        </View>
    );
}

/** Returns to the previous step, as Android's back button then does too. */
function BackChip({ label, onBack }) {
    const { t } = useTranslation();
    useFocusEffect(
        useCallback(() => {
            const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
                onBack();
                return true;
            });
            return () => subscription.remove();
        }, [onBack])
    );
    return (
        <Chip
            label={label}
            accessibilityLabel={t('talents.picker.back')}
            leading={<Icon icon={AltArrowLeftIcon} size={16} color={colors.textSecondary} />}
            onPress={onBack}
            style={styles.back}
        />
    );
}

const styles = StyleSheet.create({
    back: { alignSelf: 'flex-start' }
});
