import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { startCrashReports } from '@/services/crash-reports';

startCrashReports();
registerRootComponent(App);
