import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/layout';
import { PRO_FEATURES } from '../../constants/proFeatures';
import { AppText, Card, IconTile, Row, Tag } from '../ui';

/** Replaces a card of the Pro `feature` on a free screen, and opens the Paywall. */
export function LockedCard({ feature, title }) {
  const navigation = useNavigation();
  const { icon, color, description } = PRO_FEATURES[feature];

  return (
    <Card
      aria-label={`${title}, locked. ${description}`}
      onPress={() => navigation.navigate('Paywall')}
      style={styles.card}
    >
      <Row gap="md">
        <IconTile icon={icon} color={color} />
        <AppText variant="row" style={styles.title}>
          {title}
        </AppText>
        <Tag label="Pro" icon="lock-closed" color="pro" />
      </Row>
      <AppText color="muted">{description}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  title: { flex: 1 },
});
