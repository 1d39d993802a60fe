import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { AppText, Icon, Row } from '../ui';
import { listCountedKinds } from './recordKinds';

export const PROFILE_ITEM = { icon: 'person', label: 'Your profile and settings' };

/** Lists the non-zero `counts`, then `extraItems` of `{ icon, color, label }`. */
export function RecordCountList({ counts, extraItems = [] }) {
  return (
    <View style={styles.list}>
      {[...listCountedKinds(counts), ...extraItems].map(({ icon, color = 'primary', label }) => (
        <Row key={label} gap="md">
          <Icon name={icon} size={18} color={color} />
          <AppText style={styles.label}>{label}</AppText>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  label: { flex: 1 },
});
