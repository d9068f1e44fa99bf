import { describe, expect, it } from 'vitest';
import { isFaithfulRewording } from '../index.ts';

describe.each([
  {
    name: 'a wordy preposition',
    original: 'With the help of videos I grew the account to 41K followers.',
    invention: 'Grew the account by 41K followers with videos.',
    rewording: 'Grew the account to 41K followers with videos.',
  },
  {
    name: 'a wordy verb',
    original: 'Managed to reduce churn.',
    invention: 'Managed churn reduction.',
    rewording: 'Reduced churn.',
  },
  {
    name: 'a Turkish opportunity',
    original: 'Fuarda şirketi temsil etme fırsatı buldum; 40 satış fırsatı buldum.',
    invention: 'Fuarda şirketi temsil ettim; 40 satış yaptım.',
    rewording: 'Fuarda şirketi temsil ettim; 40 satış fırsatı buldum.',
  },
  {
    name: 'an aim',
    original: 'Ran workshops with the aim of reducing costs.',
    invention: 'Reduced costs by running workshops.',
    rewording: 'Ran workshops to reduce costs.',
  },
  {
    name: 'a direction that only figures show',
    original: 'Changed suppliers, so lead time went from 10 weeks to 3 weeks.',
    invention: 'Increased lead time from 10 weeks to 3 weeks by changing suppliers.',
    rewording: 'Cut lead time from 10 weeks to 3 weeks by changing suppliers.',
  },
  {
    name: 'listed duties',
    original: 'Was responsible for recruiting and scheduling 120 volunteers.',
    invention: 'Recruited and trained 120 volunteers.',
    rewording: 'Recruited and scheduled 120 volunteers.',
  },
  {
    name: 'listed passive verbs',
    original: 'Vegetables were washed and peeled for the cooks.',
    invention: 'Washed, peeled and cooked vegetables.',
    rewording: 'Washed and peeled vegetables for the cooks.',
  },
  {
    name: 'a Turkish classifier',
    original: 'SAP PP modülünde iş emirlerini açtım.',
    invention: "SAP'yi ve PP iş emirlerini açtım.",
    rewording: "SAP PP'de iş emirlerini açtım.",
  },
  {
    name: 'a Turkish linking participle',
    original: 'Huzurevinde kalan 12 yaşlının bakımına yardım ettim.',
    invention: 'Huzurevindeki 12 yaşlının bakımını yaptım.',
    rewording: 'Huzurevindeki 12 yaşlının bakımına yardım ettim.',
  },
  {
    name: 'giving and taking',
    original: 'Received feedback from senior designers.',
    invention: 'Gave feedback to senior designers.',
    rewording: 'Got feedback from senior designers.',
  },
  {
    name: 'the name of a course',
    original: 'Dijital Pazarlama kursu',
    invention: 'Dijital Pazarlama kursunu verdim',
    rewording: 'Dijital Pazarlama kursunu aldım',
  },
  {
    name: 'a submission',
    original: 'Talimatları hazırlayıp imzaya sundum.',
    invention: 'Talimatları hazırlayıp imzaladım.',
    rewording: 'Talimatları hazırladım ve imzaya sundum.',
  },
  {
    name: 'help given',
    original: 'Sözleşme görüşmelerinde satın alma müdürüne destek verdim.',
    invention: 'Sözleşme görüşmelerini satın alma müdürünün desteğiyle yürüttüm.',
    rewording: 'Satın alma müdürüne sözleşme görüşmelerinde destek oldum.',
  },
  {
    name: 'the result of another subject',
    original: 'Worked in a branch whose deposits grew 40% in 2023.',
    invention: 'Grew branch deposits 40% in 2023.',
    rewording: 'Worked in a branch whose deposits rose 40% in 2023.',
  },
  {
    name: 'a Turkish singular',
    original: 'Market zincirinin Bornova şubesini yönettim.',
    invention: 'Market zincirinin Bornova şubelerini yönettim.',
    rewording: 'Market zincirinin Bornova şubesini idare ettim.',
  },
  {
    name: 'one of many',
    original: 'Sloganlar yazdım; biri kısa listeye girdi.',
    invention: 'Yazdığım sloganlar kısa listeye girdi.',
    rewording: 'Yazdığım sloganlardan biri kısa listeye girdi.',
  },
  {
    name: 'a frequency',
    original: 'Interviewed 40 founders for a weekly column.',
    invention: 'Interviewed 40 founders weekly for a column.',
    rewording: 'For a weekly column, interviewed 40 founders.',
  },
  {
    name: 'a Turkish reflexive verb',
    original: 'Sertifika sınavına hazırlanıyorum.',
    invention: 'Sertifika sınavına öğrenci hazırlıyorum.',
    rewording: 'Şu sıralar sertifika sınavına hazırlanıyorum.',
  },
  {
    name: 'a tool',
    original: 'Set up Jira for the team.',
    invention: 'Built Jira for the team.',
    rewording: 'Implemented Jira for the team.',
  },
  {
    name: 'unfinished studies',
    original: 'İktisat alanında lisans eğitimi aldım.',
    invention: 'İktisat lisans mezunuyum.',
    rewording: 'İktisat lisans eğitimi aldım.',
  },
])('$name', ({ original, invention, rewording }) => {
  it('rejects an invention', () => {
    expect(isFaithfulRewording(invention, original)).toBe(false);
  });

  it('accepts a rewording', () => {
    expect(isFaithfulRewording(rewording, original)).toBe(true);
  });
});
