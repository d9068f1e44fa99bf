import type * as tr from '../tr';

export const signals: typeof tr.signals = {
  title: 'Company signals',
  all: 'All',
  unseenCount: '{{unseenCount}} new',
  filterLabel: 'Company',
  source: 'Source',
  types: {
    layoff: 'Employment risk',
    filing: 'Public filing',
    news: 'Company news',
    trend: 'Sector trend',
  },
  routine: 'Routine notices',
  showMore: 'Show more',
  noFollows: {
    title: 'You follow no companies',
    message: 'Add the companies you apply to. If a risk comes up, I will tell you before you ask.',
  },
  noSignals: {
    title: 'No signals yet',
    message: 'Our sources show nothing so far. That does not mean there is no risk.',
  },
  follow: {
    open: 'Follow a company',
    title: 'Followed companies',
    search: 'Company, brand or ticker',
    results: 'Results',
    typedName: 'As you typed it',
    fromTracker: 'From your applications',
    following: 'Following',
    add: 'Follow',
    remove: 'Unfollow {{company}}',
    removed: 'Unfollowed',
    notFollowing: 'Follow this company to see its signals.',
    start: 'Follow this company',
    alreadyFollowing: 'You already follow this company.',
    hint: 'You can also type the name of an unlisted company.',
  },
  locked: {
    title: 'Know what is going on before you sign',
    risk: {
      title: 'Employment risks',
      subtitle: 'Headcount cuts, plant closures, insolvency',
    },
    filings: {
      title: 'Public filings',
      subtitle: 'With the source and a question to ask',
    },
    trends: {
      title: 'Sector trends',
      subtitle: 'From the sectors of the companies you follow',
    },
  },
};
