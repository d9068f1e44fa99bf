export { NewOfferScreen as default } from '../../../src/features/negotiation/NewOfferScreen';
