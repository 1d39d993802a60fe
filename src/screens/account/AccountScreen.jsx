import { AppText, ListGroup, ListRow, Screen, StackHeader } from '../../components/ui';
import { GalleryRow } from './components/GalleryRow';
import { PhotoBackupRow } from './components/PhotoBackupRow';
import { SubscriptionRows } from './components/SubscriptionRows';

export function AccountScreen({ navigation }) {
  return (
    <Screen header={<StackHeader title="Account" />}>
      <SubscriptionRows />
      <ListGroup>
        <ListRow
          icon="person"
          title="Profile"
          subtitle="Cycle defaults, targets, units"
          hasChevron
          onPress={() => navigation.navigate('Profile')}
        />
        <GalleryRow />
        <PhotoBackupRow />
      </ListGroup>
      <AppText variant="caption" color="muted" align="center">
        General wellness support only, not medical advice, diagnosis or treatment.
      </AppText>
    </Screen>
  );
}
