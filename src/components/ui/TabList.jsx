import { Platform, View } from 'react-native';

// iOS has no trait for `tab` or `tablist`. VoiceOver takes the tabs from their native parent's
// `tabbar` trait, which has no `role` value.
const ROLE_PROPS = Platform.select({
  ios: { accessibilityRole: 'tabbar' },
  default: { role: 'tablist' },
});

/** The parent of controls with `role="tab"`. */
export function TabList(props) {
  return <View collapsable={false} {...ROLE_PROPS} {...props} />;
}
