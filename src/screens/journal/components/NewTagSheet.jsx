import { useState } from 'react';
import { BottomSheet, Button, TextField } from '../../../components/ui';
import { MAX_TAG_LENGTH } from '../../../domain/journal/entry';

function NewTagForm({ onAdd }) {
  const [name, setName] = useState('');
  const isBlank = name.trim() === '';

  function handleSubmit() {
    if (!isBlank) {
      onAdd(name);
    }
  }

  return (
    <>
      <TextField
        label="Tag name"
        placeholder="A feeling, a symptom, an event"
        value={name}
        onChange={setName}
        maxLength={MAX_TAG_LENGTH}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={handleSubmit}
      />
      <Button label="Add" isDisabled={isBlank} onPress={handleSubmit} />
    </>
  );
}

export function NewTagSheet({ onAdd, onClose }) {
  return (
    <BottomSheet title="Your own tag" onClose={onClose}>
      <NewTagForm onAdd={onAdd} />
    </BottomSheet>
  );
}
