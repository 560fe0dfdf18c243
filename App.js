import { boot, storage } from './app/boot';
import { Root } from './app/Root';

export default function App() {
  return <Root boot={boot} storage={storage} />;
}
