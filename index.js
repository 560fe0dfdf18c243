import { registerRootComponent } from 'expo';
import { boot, startErrorLog, storage } from './app/boot';
import { launch } from './app/launch';
import { Root } from './app/Root';

startErrorLog();
const launching = launch(boot);
registerRootComponent(() => <Root launching={launching} boot={boot} storage={storage} />);
