import '@expo/metro-runtime';

import { registerApp } from '../src/registerApp';
import { createDevPlatform } from './createDevPlatform';
import './styles.css';
import { DevToolbar } from './toolbar/DevToolbar';

const { platform, toolbarActions } = createDevPlatform();

registerApp(platform, ({ children }) => (
  <div className="dev-layout">
    <DevToolbar actions={toolbarActions} />
    <div className="dev-app">{children}</div>
  </div>
));
