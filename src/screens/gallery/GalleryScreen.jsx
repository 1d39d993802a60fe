import { useMemo, useState } from 'react';
import { ProScreen } from '../../components/pro/ProScreen';
import { Button, ScreenList, StackHeader } from '../../components/ui';
import { useAppStore } from '../../context/StoreContext';
import { getMonth } from '../../domain/dates';
import { hasRecords } from '../../domain/monthlyRecords';
import { listAlbums } from '../../domain/photos/albums';
import { createGridLister } from '../../domain/photos/grid';
import { DEFAULT_ALBUMS, listViewablePhotos, matchesFilter } from '../../domain/photos/photo';
import { useAccessLevel } from '../../hooks/useAccessLevel';
import { AddPhotoSheet } from './components/AddPhotoSheet';
import { FailedUploadsBanner } from './components/FailedUploadsBanner';
import { GalleryEmptyState } from './components/GalleryEmptyState';
import { GalleryFilters } from './components/GalleryFilters';
import { GridRow } from './components/GridRow';
import { PhotoTile } from './components/PhotoTile';
import { useBackupVerification } from './hooks/useBackupVerification';

const EMPTY_FILTER = { album: null, phase: null };

export function GalleryScreen({ navigation }) {
  const photos = useAppStore((state) => state.photos);
  const accessLevel = useAccessLevel();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [isAdding, setIsAdding] = useState(false);
  const listGridRows = useMemo(() => createGridLister(filter), [filter]);
  const rows = useMemo(() => listGridRows(photos), [listGridRows, photos]);
  useBackupVerification();

  const viewablePhotos = listViewablePhotos(photos);
  const newestPhoto = viewablePhotos.find((photo) => matchesFilter(photo, filter));
  const compareButton = newestPhoto && viewablePhotos.length > 1 && (
    <Button
      label="Compare"
      variant="text"
      isCompact
      onPress={() => navigation.navigate('PhotoCompare', { photoId: newestPhoto.id })}
    />
  );

  function renderRow({ item: row, index }) {
    return (
      <GridRow
        month={row.isMonthStart && getMonth(row.photos[0].takenAt)}
        headingAction={index === 0 && compareButton}
        renderCell={(columnIndex) =>
          row.photos[columnIndex] && <PhotoTile photo={row.photos[columnIndex]} filter={filter} />
        }
      />
    );
  }

  const addButton = (
    <Button
      label="Add photo"
      isCompact
      isDisabled={accessLevel !== 'pro'}
      onPress={() => setIsAdding(true)}
    />
  );
  const listHeader = (hasRecords(photos) || accessLevel === 'free') && (
    <>
      <FailedUploadsBanner />
      <GalleryFilters albums={listAlbums(photos)} filter={filter} onChange={setFilter} />
    </>
  );

  return (
    <ProScreen
      feature="gallery"
      header={<StackHeader title="Gallery" action={addButton} />}
      isScrollable={false}
    >
      <ScreenList
        header={listHeader}
        data={rows}
        keyExtractor={(row) => row.photos[0].id}
        getItemType={(row) => (row.isMonthStart ? 'monthStart' : 'row')}
        renderItem={renderRow}
        ListEmptyComponent={
          <GalleryEmptyState
            hasPhotos={hasRecords(photos)}
            onAddPhoto={() => setIsAdding(true)}
            onClearFilter={() => setFilter(EMPTY_FILTER)}
          />
        }
      />
      {isAdding && (
        <AddPhotoSheet
          album={filter.album ?? DEFAULT_ALBUMS[0]}
          onClose={() => setIsAdding(false)}
        />
      )}
    </ProScreen>
  );
}
