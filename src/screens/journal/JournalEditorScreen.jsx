import { useRef } from 'react';
import { ProEditorHeader } from '../../components/pro/ProEditorHeader';
import { ProScreen } from '../../components/pro/ProScreen';
import { Banner, Button } from '../../components/ui';
import { useIsReadOnly } from '../../hooks/useAccessLevel';
import { EntryDateButton } from './components/EntryDateButton';
import { EntryMoodCard } from './components/EntryMoodCard';
import { EntryTextFields } from './components/EntryTextFields';
import { TagPicker } from './components/TagPicker';
import { useEntryForm } from './hooks/useEntryForm';

function EntryEditor({ date }) {
  const scrollRef = useRef(null);
  const isReadOnly = useIsReadOnly();
  const form = useEntryForm(date, () => scrollRef.current.scrollTo({ y: 0 }));
  const { values, errors } = form;
  const fieldProps = { isDisabled: isReadOnly, onChange: form.changeValues };

  const header = (
    <ProEditorHeader onSave={form.saveEntry}>
      <EntryDateButton date={values.date} isDisabled={isReadOnly} onChange={form.changeDate} />
    </ProEditorHeader>
  );

  return (
    <ProScreen feature="journal" header={header} scrollRef={scrollRef}>
      {errors.date && <Banner tone="danger" message={errors.date} />}
      <EntryMoodCard date={values.date} mood={values.mood} error={errors.mood} {...fieldProps} />
      <TagPicker moodTags={values.moodTags} error={errors.moodTags} {...fieldProps} />
      <EntryTextFields values={values} errors={errors} {...fieldProps} />
      {!form.isNew && (
        <Button
          label="Delete entry"
          icon="trash-outline"
          variant="dangerText"
          isDisabled={isReadOnly}
          onPress={form.deleteEntry}
        />
      )}
    </ProScreen>
  );
}

/** Edits the entry of the route's `date`, or starts one. */
export function JournalEditorScreen({ route }) {
  const { date } = route.params;
  return <EntryEditor key={date} date={date} />;
}
