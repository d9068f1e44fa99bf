import { splitWords, toUpperCase } from '@kerteriz/shared/text';
import sumBy from 'lodash/sumBy';
import Building from 'lucide-react-native/icons/building';
import type { ReactElement } from 'react';
import { IconTile } from '../../components/ui';

const COMPANY_TONES = ['teal', 'plum', 'info', 'success', 'warning'] as const;

/** The company's initials, on a colour that depends only on its name. */
export function CompanyTile({ company }: { company: string }): ReactElement {
  const initials = splitWords(company)
    .slice(0, 2)
    .map(([firstLetter]) => firstLetter)
    .join('');
  if (!initials) return <IconTile icon={Building} tone="neutral" />;
  const toneIndex = sumBy([...company], (character) => character.charCodeAt(0)) % COMPANY_TONES.length;
  return <IconTile text={toUpperCase(initials, 'tr')} tone={COMPANY_TONES[toneIndex]} />;
}
