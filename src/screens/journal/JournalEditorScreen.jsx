import { useRef } from 'react';
import { ProScreen } from '../../components/pro/ProScreen';
import { Banner, Button, StackHeader } from '../../components/ui';
import { useIsReadOnly } from '../../hooks/useAccessLevel';
import { EntryDateButton } from './components/EntryDateButton';
import { EntryMoodCard } from './components/EntryMoodCard';
import { EntryTextFields } from './components/EntryTextFields';
import { TagPicker } from './components/TagPicker';
import { useEntryForm } from './useEntryForm';

function EntryEditor({ date }) {
  const scrollRef = useRef(null);
  const isReadOnly = useIsReadOnly();
  const form = useEntryForm(date, () => scrollRef.current.scrollTo({ y: 0 }));
  const fieldProps = {
    values: form.values,
    errors: form.errors,
    isDisabled: isReadOnly,
    onChange: form.changeValues,
  };

  const header = (
    <StackHeader
      backButton="close"
      action={<Button label="Save" isCompact isDisabled={isReadOnly} onPress={form.saveEntry} />}
    >
      <EntryDateButton date={form.values.date} isDisabled={isReadOnly} onChange={form.changeDate} />
    </StackHeader>
  );

  return (
    <ProScreen feature="journal" header={header} scrollRef={scrollRef}>
      {form.errors.date && <Banner tone="danger" message={form.errors.date} />}
      <EntryMoodCard {...fieldProps} />
      <TagPicker {...fieldProps} />
      <EntryTextFields {...fieldProps} />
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
