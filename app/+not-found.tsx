export { HomeRedirect as default } from '../src/components/layout/StackRedirect';
