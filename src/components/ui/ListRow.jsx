import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

/** A row of a `ListGroup` or a sheet. `leading` replaces the icon tile. */
export function ListRow({
  title,
  subtitle,
  icon,
  iconColor,
  titleColor,
  leading,
  trailing,
  hasChevron = false,
  subtitleLineCount,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={styles.row} {...props}>
      {leading ?? (icon && <IconTile icon={icon} color={iconColor} />)}
      <View style={styles.text}>
        <AppText variant="row" color={titleColor} numberOfLines={3}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="muted" numberOfLines={subtitleLineCount}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="muted" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 62,
    paddingVertical: 11,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
});
