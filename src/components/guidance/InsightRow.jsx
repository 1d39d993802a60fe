import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { AppText, BottomSheet, Icon, IconTile, MarkdownText, Row, Touchable } from '../ui';

const CATEGORY_STYLES = {
  wellness: { label: 'Wellness', icon: 'heart' },
  movement: { label: 'Movement', icon: 'walk' },
  reflection: { label: 'Reflection', icon: 'sparkles' },
};

/** A `ListGroup` row for an insight `card`, which opens its full text in a sheet. */
export function InsightRow({ card, color = 'primary', textColor = color, hasSummary = false }) {
  const [isOpen, setIsOpen] = useState(false);
  const { label, icon } = CATEGORY_STYLES[card.category];

  return (
    <>
      <Touchable onPress={() => setIsOpen(true)} style={styles.row}>
        <Row gap="md">
          <IconTile icon={icon} color={color} />
          <View style={styles.text}>
            <AppText variant="overline" color={textColor}>
              {label}
            </AppText>
            <AppText variant="row">{card.title}</AppText>
          </View>
          <Icon name="chevron-forward" size={18} color="muted" />
        </Row>
        {hasSummary && <AppText color="muted">{card.summary}</AppText>}
      </Touchable>
      {isOpen && (
        <BottomSheet title={card.title} subtitle={label} onClose={() => setIsOpen(false)}>
          <AppText variant="lead" color={textColor}>
            {card.summary}
          </AppText>
          <MarkdownText>{card.body}</MarkdownText>
          <AppText variant="small" color="muted">
            General wellness ideas, not medical advice.
          </AppText>
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 14, gap: spacing.sm },
  text: { flex: 1, gap: 2 },
});
