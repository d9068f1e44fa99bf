import { redirectSystemPath } from '../redirectSystemPath';

it('redirects the share extension’s link to the posting form', () => {
  expect(redirectSystemPath({ path: 'kerteriz://expo-sharing' })).toBe('/postings/new');
});

it('leaves any other link unchanged', () => {
  expect(redirectSystemPath({ path: 'kerteriz://logbook' })).toBe('kerteriz://logbook');
});
