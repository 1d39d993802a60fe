import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, IconButton, Row } from '../../../components/ui';
import { spacing } from '../../../constants/layout';
import { GRAPHIC_MAX_FONT_SCALE } from '../../../constants/typography';
import { usePalette } from '../../../hooks/usePalette';

/** The black frame of the camera, the enlarged photo and the comparison. */
export function MediaScreen({ title, actions, children }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const frameStyle = {
    backgroundColor: usePalette().media,
    paddingTop: insets.top + spacing.sm,
    paddingBottom: Math.max(insets.bottom, spacing.lg),
  };

  return (
    <View style={[styles.frame, frameStyle]}>
      <StatusBar style="light" />
      <Row style={styles.header}>
        <IconButton
          icon="close"
          label="Close"
          variant="media"
          onPress={() => navigation.goBack()}
        />
        <View style={styles.title}>
          {title && (
            <AppText
              variant="section"
              color="onMedia"
              role="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={GRAPHIC_MAX_FONT_SCALE}
            >
              {title}
            </AppText>
          )}
        </View>
        {actions}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, gap: spacing.sm },
  header: { paddingHorizontal: spacing.lg },
  title: { flex: 1, paddingLeft: spacing.xs },
});
