export { SocialRedirectScreen as default } from '../../src/features/social-sign-in/SocialRedirectScreen';
