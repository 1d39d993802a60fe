import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, FieldError, Row, Tag } from '../../../components/ui';
import { useAppStore } from '../../../context/StoreContext';
import { addTag, listTagOptions, toggleTag } from '../../../domain/journal/tags';
import { NewTagSheet } from './NewTagSheet';

export function TagPicker({ values, errors, isDisabled, onChange }) {
  const journalEntries = useAppStore((state) => state.journalEntries);
  const [isAdding, setIsAdding] = useState(false);
  const { moodTags } = values;
  const tagOptions = listTagOptions(journalEntries, moodTags);

  function handleAdd(name) {
    onChange({ moodTags: addTag(moodTags, name, tagOptions) });
    setIsAdding(false);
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
      <Row isWrapping style={styles.chips}>
        {tagOptions.map((tag) => (
          <Chip
            key={tag}
            label={tag}
            isSelected={moodTags.includes(tag)}
            onPress={() => onChange({ moodTags: toggleTag(moodTags, tag) })}
          />
        ))}
        <Chip label="Add tag" icon="add" onPress={() => setIsAdding(true)} />
      </Row>
      <FieldError message={errors.moodTags} />
      {isAdding && <NewTagSheet onAdd={handleAdd} onClose={() => setIsAdding(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0 },
});
