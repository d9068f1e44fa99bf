import { buildMailtoUrl } from '../detail/emailDrafts';

it('keeps typed text out of the header fields of a mailto link', () => {
  expect(buildMailtoUrl('ik@example.com', { subject: 'R&D', body: 'a\n&bcc=b' })).toBe(
    'mailto:ik@example.com?subject=R%26D&body=a%0D%0A%26bcc%3Db',
  );
});
