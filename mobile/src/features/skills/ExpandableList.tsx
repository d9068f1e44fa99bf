import type { Skill } from '@kerteriz/shared/skills';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AnimatedItem, Button, ListGroup } from '../../components/ui';

const INITIAL_ROW_COUNT = 4;
const PAGE_ROW_COUNT = 40;

interface ExpandableListProps {
  skills: Skill[];
  children: (skill: Skill, index: number) => ReactElement;
}

/** Shows the first rows and a button for more. A skill added or reordered afterwards is never hidden. */
export function ExpandableList({ skills, children }: ExpandableListProps): ReactElement {
  const { t } = useTranslation('skills');
  const [hiddenIds, setHiddenIds] = useState(() => new Set(skills.slice(INITIAL_ROW_COUNT).map(({ id }) => id)));
  const isHidden = ({ id }: Skill, index: number): boolean => index >= INITIAL_ROW_COUNT && hiddenIds.has(id);
  const hiddenSkills = skills.filter(isHidden);
  return (
    <ListGroup>
      {skills.map(
        (skill, index) =>
          !isHidden(skill, index) && <AnimatedItem key={skill.id}>{children(skill, index)}</AnimatedItem>,
      )}
      {hiddenSkills.length > 0 && (
        <Button
          label={t('showMore', { skillCount: Math.min(hiddenSkills.length, PAGE_ROW_COUNT) })}
          variant="ghost"
          size="small"
          className="bg-surface"
          onPress={() => setHiddenIds(new Set(hiddenSkills.slice(PAGE_ROW_COUNT).map(({ id }) => id)))}
        />
      )}
    </ListGroup>
  );
}
