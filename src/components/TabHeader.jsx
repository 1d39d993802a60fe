import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/layout';
import { GRAPHIC_MAX_FONT_SCALE } from '../constants/typography';
import { AppText, IconButton, Row } from './ui';

/** The header of a tab. `children` are icon buttons, shown before the Account button. */
export function TabHeader({ title, caption, children }) {
  const navigation = useNavigation();
  return (
    <Row gap="md" style={styles.header}>
      <View style={styles.titles}>
        {caption && (
          <AppText variant="caption" color="muted" maxFontSizeMultiplier={GRAPHIC_MAX_FONT_SCALE}>
            {caption}
          </AppText>
        )}
        <AppText variant="title" role="heading" maxFontSizeMultiplier={GRAPHIC_MAX_FONT_SCALE}>
          {title}
        </AppText>
      </View>
      {children}
      <IconButton
        icon="person-outline"
        label="Account"
        onPress={() => navigation.navigate('Account')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
  titles: { flex: 1 },
});
