import appConfig from '../../../app.json';
import { AppText, ListGroup, ListRow, Screen, StackHeader } from '../../components/ui';
import { GalleryRow } from './components/GalleryRow';
import { RemindersRow } from './components/RemindersRow';
import { SubscriptionRows } from './components/SubscriptionRows';
import { TitledGroup } from './components/TitledGroup';
import { YourDataGroup } from './components/YourDataGroup';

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
        <RemindersRow />
        <GalleryRow />
      </ListGroup>
      <YourDataGroup />
      <TitledGroup title="Phasewell">
        <ListRow
          icon="shield-checkmark"
          title="Privacy"
          subtitle="What’s stored, and where"
          hasChevron
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon="information-circle"
          title="About and credits"
          subtitle={`Version ${appConfig.expo.version}`}
          hasChevron
          onPress={() => navigation.navigate('About')}
        />
      </TitledGroup>
      <AppText variant="caption" color="muted" align="center">
        General wellness support only,{'\n'}not medical advice, diagnosis or treatment.
      </AppText>
    </Screen>
  );
}
