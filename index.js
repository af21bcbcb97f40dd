import { AppRegistry } from 'react-native';
import { App } from 'app/App';
import { runBackgroundTask } from 'app/backgroundTask';
import { createNativeServices } from 'services';
import { registerHeadlessTask } from 'services/backgroundFetch';
import { name as appName } from './app.json';

const services = createNativeServices();

function Root() {
    return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
registerHeadlessTask(() => runBackgroundTask(services));
