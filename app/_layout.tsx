export { CrashScreen as ErrorBoundary } from '../src/components/layout/CrashScreen';
export { RootStack as default } from '../src/components/layout/RootStack';
