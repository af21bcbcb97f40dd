import BackgroundFetch from 'react-native-background-fetch';
import { backgroundFetch, registerHeadlessTask } from 'services/backgroundFetch';

jest.mock('react-native-background-fetch', () => ({
    NETWORK_TYPE_ANY: 1,
    configure: jest.fn(),
    finish: jest.fn(),
    registerHeadlessTask: jest.fn()
}));

async function registerTask(task) {
    await backgroundFetch.register(task);
    const [config, emitEvent, emitTimeout] = BackgroundFetch.configure.mock.lastCall;
    return { config, emitEvent, emitTimeout };
}

function startHeadlessTask(task, event) {
    registerHeadlessTask(task);
    const [handleEvent] = BackgroundFetch.registerHeadlessTask.mock.lastCall;
    return handleEvent(event);
}

beforeEach(() => {
    jest.clearAllMocks();
    jest.spyOn(console, 'warn').mockImplementation(() => {});
});

test('keeps fetching after the app is closed and after a reboot', async () => {
    const { config } = await registerTask(jest.fn());

    expect(config).toMatchObject({ enableHeadless: true, startOnBoot: true, stopOnTerminate: false });
});

test('finishes an event only after its task has ended', async () => {
    const calls = [];
    BackgroundFetch.finish.mockImplementationOnce((taskId) => calls.push(`finish ${taskId}`));
    const { emitEvent } = await registerTask(() => Promise.resolve().then(() => calls.push('task')));

    await emitEvent('fetch');

    expect(calls).toEqual(['task', 'finish fetch']);
});

test('finishes an event whose task fails', async () => {
    const { emitEvent } = await registerTask(() => Promise.reject(new Error('offline')));

    await emitEvent('fetch');

    expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

test('finishes an event that times out', async () => {
    const { emitTimeout } = await registerTask(jest.fn());

    emitTimeout('fetch');

    expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

test('resolves when Background App Refresh is off', async () => {
    BackgroundFetch.configure.mockRejectedValueOnce(new Error('1'));

    await expect(backgroundFetch.register(jest.fn())).resolves.toBeUndefined();
});

test('runs and finishes a headless event', async () => {
    const task = jest.fn();

    await startHeadlessTask(task, { taskId: 'fetch', timeout: false });

    expect(task).toHaveBeenCalledTimes(1);
    expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

test('finishes a headless timeout without running the task', async () => {
    const task = jest.fn();

    await startHeadlessTask(task, { taskId: 'fetch', timeout: true });

    expect(task).not.toHaveBeenCalled();
    expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});
