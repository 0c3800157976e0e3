export { ClipPlayerScreen as default } from '../../../src/components/clip/ClipPlayerScreen';
