export { OfferScreen as default } from '../../../../src/features/negotiation/OfferScreen';
