import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../constants/layout';
import { PRO_FEATURES } from '../../constants/proFeatures';
import { usePalette } from '../../hooks/usePalette';
import { AppText, Button, Card, IconTile, Tag, useBottomPadding } from '../ui';

export function PaywallOverlay({ feature }) {
  const navigation = useNavigation();
  const palette = usePalette();
  const paddingBottom = useBottomPadding();
  const { icon, color, title, description } = PRO_FEATURES[feature];

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      <Card isHero style={[styles.card, { boxShadow: `0 12px 32px ${palette.shadow}` }]}>
        <IconTile icon={icon} color={color} isLarge />
        <Tag label="Phasewell Pro" icon="lock-closed" color="pro" />
        <AppText variant="section" role="heading" align="center">
          {title}
        </AppText>
        <AppText color="muted" align="center">
          {description}
        </AppText>
        <Button
          label="See Pro plans"
          onPress={() => navigation.navigate('Paywall')}
          style={styles.button}
        />
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.xxxl },
  card: { alignItems: 'center', padding: spacing.xxl },
  button: { alignSelf: 'stretch', marginTop: spacing.xs },
});
