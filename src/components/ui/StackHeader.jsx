import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { GRAPHIC_MAX_FONT_SCALE } from '../../constants/typography';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';

const BACK_BUTTONS = {
  back: { icon: 'chevron-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
  minimize: { icon: 'chevron-down', label: 'Minimise' },
};

/** The header of a screen above the tabs. `children` replace the title. */
export function StackHeader({ title, subtitle, backButton = 'back', onBack, action, children }) {
  const navigation = useNavigation();
  const textProps = { maxFontSizeMultiplier: GRAPHIC_MAX_FONT_SCALE };

  return (
    <Row gap="md" style={styles.header}>
      <IconButton {...BACK_BUTTONS[backButton]} onPress={onBack ?? (() => navigation.goBack())} />
      <View style={styles.titles}>
        {children ?? (
          <AppText variant="section" role="heading" numberOfLines={2} {...textProps}>
            {title}
          </AppText>
        )}
        {subtitle && (
          <AppText variant="caption" color="muted" isTabular numberOfLines={1} {...textProps}>
            {subtitle}
          </AppText>
        )}
      </View>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
  titles: { flex: 1 },
});
