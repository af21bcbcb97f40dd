import './preview/removeApisMissingInHermes';
import { AppRegistry } from 'react-native';
import { App } from 'app/App';
import { createPreviewServices } from './preview/createPreviewServices';

const services = createPreviewServices(new URLSearchParams(window.location.search));

// The browser console and the end-to-end tests call the stand-ins' controls through this.
window.services = services;

AppRegistry.registerComponent('Ninefold', () => App);
AppRegistry.runApplication('Ninefold', { initialProps: { services }, rootTag: document.getElementById('root') });
