/** Creates a stand-in for background fetch, which runs the registered task on demand. */
export function createBackgroundFetch() {
    let registeredTask = null;

    return {
        async register(task) {
            registeredTask = task;
        },

        // Controls
        async runTask() {
            if (!registeredTask) {
                throw new Error('No background task is registered');
            }
            await registeredTask();
        }
    };
}
