export { SessionDetailScreen as default } from '../../src/components/history/SessionDetailScreen';
