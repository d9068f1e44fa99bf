export { LogbookScreen as default } from '../../src/features/logbook/LogbookScreen';
