import type { AcademyProgress, AcademyWeek } from '@kerteriz/shared/academy';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CheckMark, Icon, ListGroup, ListRowContent, ScalePressable } from '../../components/ui';
import { useToggleTask } from './useToggleTask';

export function TaskList({ week, progress }: { week: AcademyWeek; progress: AcademyProgress }): ReactElement {
  const toggleTask = useToggleTask(progress, week);
  return (
    <ListGroup>
      {week.tasks.map(({ id, title, route }) => {
        const isDone = progress.tasksDone.includes(id);
        return (
          <View key={id} className="flex-row items-center bg-surface">
            <ScalePressable
              role="checkbox"
              aria-checked={isDone}
              aria-label={title}
              className="min-h-14 justify-center pl-4 pr-3"
              onPress={() => toggleTask(id)}
            >
              <CheckMark isChecked={isDone} />
            </ScalePressable>
            <ScalePressable
              containerClassName="flex-1"
              className="min-h-14 flex-row items-center gap-3 py-3 pr-4"
              onPress={() => router.push(route)}
            >
              <ListRowContent
                title={title}
                titleColor={isDone ? 'secondary' : 'foreground'}
                trailing={!isDone && <Icon icon={ChevronRight} size={18} color="inactive" />}
              />
            </ScalePressable>
          </View>
        );
      })}
    </ListGroup>
  );
}
