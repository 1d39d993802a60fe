import { useState } from 'react';
import { Chip, FieldFrame, Row, TextField } from '../../../components/ui';
import { useAppStore } from '../../../context/StoreContext';
import { listAlbums } from '../../../domain/photos/albums';
import { MAX_ALBUM_LENGTH } from '../../../domain/photos/photo';
import { describeAlbum } from '../photoText';

/** Chooses an existing album, or names a new one. */
export function AlbumField(fieldProps) {
  const albums = useAppStore((state) => listAlbums(state.photos));
  const [isNewAlbum, setIsNewAlbum] = useState(false);

  function selectAlbum(album) {
    setIsNewAlbum(album === '');
    fieldProps.onChange(album);
  }

  return (
    <FieldFrame label="Album">
      <Row gap="xs" isWrapping>
        {albums.map((album) => (
          <Chip
            key={album}
            label={album}
            aria-label={describeAlbum(album)}
            isSelected={!isNewAlbum && album === fieldProps.value}
            onPress={() => selectAlbum(album)}
          />
        ))}
        <Chip
          icon="add"
          label="New"
          aria-label="New album"
          isSelected={isNewAlbum}
          onPress={() => selectAlbum('')}
        />
      </Row>
      {isNewAlbum && (
        <TextField label="Album name" maxLength={MAX_ALBUM_LENGTH} autoFocus {...fieldProps} />
      )}
    </FieldFrame>
  );
}
