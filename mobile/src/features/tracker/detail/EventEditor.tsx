import { EVENT_TYPES } from '@kerteriz/shared/tracker';
import { setHours } from 'date-fns/setHours';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TimestampField } from '../../../components/forms';
import { Button, SegmentedControl, useIsLargeText } from '../../../components/ui';
import { eventFormSchema } from '../formSchemas';
import { useApplicationWriter } from '../queries';
import { useEditForm, type EditorProps } from './useEditForm';

const DEFAULT_HOUR = 10;

export function EventEditor(props: EditorProps): ReactElement {
  const { t } = useTranslation(['tracker', 'common']);
  const isLargeText = useIsLargeText();
  const writer = useApplicationWriter();
  const { id, stage, nextEventAt, nextEventType } = props.application;
  const { form, saveChanges } = useEditForm(props, eventFormSchema, {
    nextEventType: nextEventType ?? (stage === 'saved' || stage === 'offer' ? 'deadline' : 'interview'),
    nextEventAt: nextEventAt ?? setHours(startOfTomorrow(), DEFAULT_HOUR).toISOString(),
  });
  const typeField = useController({ control: form.control, name: 'nextEventType' }).field;
  const timeField = useController({ control: form.control, name: 'nextEventAt' }).field;
  const timestampProps = {
    value: new Date(timeField.value),
    onChange: (date: Date) => timeField.onChange(date.toISOString()),
  };

  function removeEvent(): void {
    if (!writer.updateRecord(id, { nextEventAt: null, nextEventType: null })) return;
    form.clearDraft();
    props.onClose();
  }

  return (
    <>
      <SegmentedControl
        label={t('event.type')}
        options={EVENT_TYPES.map((type) => ({ value: type, label: t(`event.types.${type}`) }))}
        value={typeField.value}
        onChange={typeField.onChange}
      />
      <View className="flex-row flex-wrap gap-3">
        <TimestampField
          mode="date"
          label={t('event.date')}
          className={isLargeText ? 'w-full' : 'grow basis-52'}
          {...timestampProps}
        />
        <TimestampField mode="time" label={t('event.time')} className="grow basis-28" {...timestampProps} />
      </View>
      <Button label={t('common:actions.save')} onPress={saveChanges} />
      {nextEventAt !== null && <Button label={t('event.remove')} variant="danger" size="small" onPress={removeEvent} />}
    </>
  );
}
