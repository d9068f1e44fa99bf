export { NegotiationScreen as default } from '../../../src/features/negotiation/NegotiationScreen';
