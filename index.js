import { registerRootComponent } from 'expo';
import App from './App';
import { startErrorLog } from './app/boot';

startErrorLog();
registerRootComponent(App);
