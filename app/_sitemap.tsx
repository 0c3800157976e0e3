// Replaces the list of route files that expo-router would serve at this path.
export { HomeRedirect as default } from '../src/components/layout/StackRedirect';
