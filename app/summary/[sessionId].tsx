export { SummaryScreen as default } from '../../src/components/report/SummaryScreen';
