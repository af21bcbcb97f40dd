import { getPushGateway } from 'api/pushGateway';
import { ensureDeviceState } from 'stores/deviceState';

/** Delivers pending alerts while the app is not in the foreground. Android also runs it without `<App>`. */
export async function runBackgroundTask(services) {
    await ensureDeviceState(services);
    await getPushGateway(services).fetchEvents();
}
