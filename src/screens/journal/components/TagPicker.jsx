import { memo, useState } from 'react';
import { View } from 'react-native';
import { Chip, FieldError, Row, ScrollableRow, Tag } from '../../../components/ui';
import { useAppStore } from '../../../context/StoreContext';
import { addTag, groupTagOptions, normalizeTag, toggleTag } from '../../../domain/journal/tags';
import { NewTagSheet } from './NewTagSheet';

export const TagPicker = memo(function TagPicker({ moodTags, error, isDisabled, onChange }) {
  const journalEntries = useAppStore((state) => state.journalEntries);
  const [isAdding, setIsAdding] = useState(false);
  // Saved and typed tags lead their rows, to be visible without scrolling. A tap moves no chip.
  const [leadingTags, setLeadingTags] = useState(moodTags);
  const tagGroups = groupTagOptions(journalEntries, leadingTags);

  function handleAdd(name) {
    const tag = normalizeTag(name, Object.values(tagGroups).flat());
    onChange({ moodTags: addTag(moodTags, tag) });
    setLeadingTags([tag, ...leadingTags]);
    setIsAdding(false);
  }

  function renderChip(tag) {
    return (
      <Chip
        key={tag}
        label={tag}
        isSelected={moodTags.includes(tag)}
        onPress={() => onChange({ moodTags: toggleTag(moodTags, tag) })}
      />
    );
  }

  if (isDisabled) {
    return (
      moodTags.length > 0 && (
        <Row isWrapping>
          {moodTags.map((tag) => (
            <Tag key={tag} label={tag} isLarge />
          ))}
        </Row>
      )
    );
  }

  return (
    <View>
      <ScrollableRow>{tagGroups.feeling.map(renderChip)}</ScrollableRow>
      <ScrollableRow>{tagGroups.physical.map(renderChip)}</ScrollableRow>
      <ScrollableRow>
        <Chip label="Add tag" icon="add" onPress={() => setIsAdding(true)} />
        {tagGroups.custom.map(renderChip)}
      </ScrollableRow>
      <FieldError message={error} />
      {isAdding && <NewTagSheet onAdd={handleAdd} onClose={() => setIsAdding(false)} />}
    </View>
  );
});
