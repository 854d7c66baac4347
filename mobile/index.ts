import './global.css';
import { registerRootComponent } from 'expo';
import { App } from './app/App';
import { startCrashReports } from './src/services/crash-reports';

startCrashReports();
registerRootComponent(App);
