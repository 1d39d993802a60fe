import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { AppText } from './AppText';
import { Button } from './Button';
import { Illustration } from './Illustration';

/** An illustration, a sentence and the next step. `action` holds the props of its Button. */
export function EmptyState({ icon, color, title, message, action }) {
  return (
    <View style={styles.container}>
      <Illustration icon={icon} color={color} />
      <View style={styles.text}>
        <AppText variant="section" role="heading" align="center">
          {title}
        </AppText>
        <AppText color="muted" align="center">
          {message}
        </AppText>
      </View>
      {action && <Button style={styles.button} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
    gap: spacing.lg,
  },
  text: { maxWidth: 320, gap: spacing.xs },
  button: { paddingHorizontal: spacing.xxl },
});
