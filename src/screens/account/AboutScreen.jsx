import { StyleSheet, View } from 'react-native';
import appConfig from '../../../app.json';
import { Logo } from '../../components/Logo';
import { AppText, ListGroup, ListRow, Screen, StackHeader } from '../../components/ui';
import { spacing } from '../../constants/layout';
import { TitledGroup } from './components/TitledGroup';

const CREDITS = [
  {
    icon: 'nutrition',
    title: 'USDA FoodData Central',
    subtitle: 'Food values from the US Department of Agriculture. Public domain.',
  },
  {
    icon: 'text',
    title: 'Montserrat',
    subtitle: 'Typeface by the Montserrat Project Authors. SIL Open Font License 1.1.',
  },
  {
    icon: 'text',
    title: 'Lato',
    subtitle: 'Typeface by Łukasz Dziedzic. SIL Open Font License 1.1.',
  },
  { icon: 'shapes', title: 'Ionicons', subtitle: 'Icons by Ionic. MIT License.' },
];

export function AboutScreen() {
  return (
    <Screen header={<StackHeader title="About" />}>
      <View style={styles.heading}>
        <Logo size={80} />
        <AppText variant="title" align="center" style={styles.name}>
          Phasewell
        </AppText>
        <AppText color="muted" align="center">
          Version {appConfig.expo.version}
        </AppText>
      </View>
      <ListGroup>
        <ListRow
          icon="heart"
          iconColor="menstrual"
          title="Wellness support only"
          subtitle="Phasewell isn’t medical advice, diagnosis or treatment. Its predictions and phases are estimates, so never use them as contraception. If something worries you, talk to a clinician."
        />
      </ListGroup>
      <TitledGroup title="Credits">
        {CREDITS.map((credit) => (
          <ListRow key={credit.title} {...credit} />
        ))}
      </TitledGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: spacing.md, gap: spacing.xs },
  name: { marginTop: spacing.sm },
});
