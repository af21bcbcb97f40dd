import { useState } from 'react';
import { useClasses } from 'api/gamedata';
import { saveBuild, useBuildsStore } from 'stores/builds';

/**
 * The saved builds, newest first, and the actions on them.
 * @param {import('@react-navigation/native-stack').NativeStackNavigationProp<any>} navigation
 */
export function useSavedBuildsScreen(navigation) {
    const buildsById = useBuildsStore();
    const classes = useClasses().data?.classes ?? [];
    const [overlay, setOverlay] = useState(null);
    const closeOverlay = () => setOverlay(null);

    return {
        builds: Object.values(buildsById).sort((a, b) => b.updatedAt - a.updatedAt),
        classes,
        overlay,
        setOverlay,
        closeOverlay,
        openBuild: (build) => navigation.popTo('Tabs', { screen: 'Talents', params: { buildId: build.id } }),
        renameBuild(build, name) {
            closeOverlay();
            saveBuild(build.id, { name });
        },
        deleteBuild(build) {
            closeOverlay();
            useBuildsStore.remove(build.id);
        }
    };
}
