import { createNativePlatform } from './src/native/createNativePlatform';
import { registerApp } from './src/registerApp';

registerApp(createNativePlatform());
