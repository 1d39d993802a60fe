import { useState } from 'react';
import { ListGroup } from '../../../components/ui';
import { ServingRow } from './ServingRow';
import { ServingSheet } from './ServingSheet';

/** The foods added to the open form. */
export function ServingList({ servings, onChange }) {
  const [openServing, setOpenServing] = useState(null);

  function replaceOpenServing(editedServing) {
    onChange(servings.map((serving) => (serving === openServing ? editedServing : serving)));
    setOpenServing(null);
  }

  return (
    <>
      <ListGroup>
        {servings.map((serving, index) => (
          <ServingRow
            key={index}
            serving={serving}
            onPress={() => setOpenServing(serving)}
            action={{
              icon: 'close',
              label: `Remove ${serving.food.name}`,
              onPress: () => onChange(servings.filter((candidate) => candidate !== serving)),
            }}
          />
        ))}
      </ListGroup>
      {openServing && (
        <ServingSheet
          serving={openServing}
          submitLabel="Update amount"
          onSubmit={replaceOpenServing}
          onClose={() => setOpenServing(null)}
        />
      )}
    </>
  );
}
