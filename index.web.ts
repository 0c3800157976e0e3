import { registerApp } from './src/registerApp';
import { createWebPlatform } from './src/web/createWebPlatform';

registerApp(createWebPlatform());
