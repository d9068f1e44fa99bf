export { EditOfferScreen as default } from '../../../../src/features/negotiation/EditOfferScreen';
