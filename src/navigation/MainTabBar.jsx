import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';
import { AppText, Icon, TabList, Touchable } from '../components/ui';
import { radii, sizes, spacing } from '../constants/layout';
import { GRAPHIC_MAX_FONT_SCALE } from '../constants/typography';
import { useServices } from '../context/ServicesContext';
import { usePalette } from '../hooks/usePalette';

const TAB_ICONS = {
  Today: 'today',
  Cycle: 'sync-circle',
  Train: 'barbell',
  Eat: 'restaurant',
  Journal: 'book',
};

export const TAB_BAR_CLEARANCE = sizes.tabBar + spacing.md;

/** Fades out the content that scrolls under the bar and past it. */
function BottomFade({ height }) {
  const palette = usePalette();
  return (
    <View aria-hidden style={[styles.fade, { height }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="tabBarFade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={palette.page} stopOpacity={0} />
            <Stop offset="0.7" stopColor={palette.page} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#tabBarFade)" />
      </Svg>
    </View>
  );
}

export function MainTabBar({ state, navigation }) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { haptics } = useServices();

  function openTab(routeName) {
    haptics.playSelection();
    navigation.navigate(routeName);
  }

  const barStyle = {
    bottom: Math.max(insets.bottom, spacing.md),
    backgroundColor: palette.card,
    borderColor: palette.border,
    boxShadow: `0 6px 20px ${palette.shadow}`,
  };

  return (
    <>
      <BottomFade height={barStyle.bottom + sizes.tabBar} />
      <TabList style={[styles.bar, barStyle]}>
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'muted';
          return (
            <Touchable
              key={key}
              role="tab"
              aria-label={name}
              aria-selected={isSelected}
              onPress={() => openTab(name)}
              style={styles.tab}
            >
              <Icon
                name={`${TAB_ICONS[name]}${isSelected ? '' : '-outline'}`}
                size={23}
                color={color}
              />
              <AppText variant="tag" color={color} maxFontSizeMultiplier={GRAPHIC_MAX_FONT_SCALE}>
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </TabList>
    </>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    height: sizes.tabBar,
    borderRadius: radii.sheet,
    borderWidth: 1,
    flexDirection: 'row',
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
