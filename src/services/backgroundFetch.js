import BackgroundFetch from 'react-native-background-fetch';

const CONFIG = {
    // In minutes. Both systems treat 15 as a lower bound.
    minimumFetchInterval: 15,
    requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
    // Android only: keeps running after the player closes the app or restarts the phone.
    enableHeadless: true,
    startOnBoot: true,
    stopOnTerminate: false
};

// The system throttles an app that leaves a task unfinished, so a failed task is finished too.
async function runTask(task, taskId) {
    try {
        await task();
    } catch (error) {
        console.warn(`Background task ${taskId} failed: ${error.message}`);
    } finally {
        BackgroundFetch.finish(taskId);
    }
}

/** Runs a task periodically while the app is in the background. */
export const backgroundFetch = {
    /** @param {() => Promise<void>} task */
    async register(task) {
        try {
            await BackgroundFetch.configure(
                CONFIG,
                (taskId) => runTask(task, taskId),
                (taskId) => BackgroundFetch.finish(taskId)
            );
        } catch (error) {
            // iOS rejects when the player has turned Background App Refresh off.
            console.warn(`Background fetch is unavailable, with status ${error.message}`);
        }
    }
};

/**
 * Registers the task that Android runs when the app has been closed. Call it from the entry point.
 * @param {() => Promise<void>} task
 */
export function registerHeadlessTask(task) {
    BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout: isTimedOut }) => {
        if (isTimedOut) {
            BackgroundFetch.finish(taskId);
            return;
        }
        await runTask(task, taskId);
    });
}
