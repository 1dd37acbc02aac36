import { Redirect, Tabs } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/icon';
import { TabBarContext } from '@/components/ui/screen';
import { colors, sizes, typography } from '@/constants/theme';
import { useProfile } from '@/hooks/use-profile';

const TAB_BAR_HEIGHT = 58;

const TABS = [
  { name: '(home)', labelKey: 'tabs.home', icon: 'home' },
  { name: 'history', labelKey: 'tabs.history', icon: 'calendar-month' },
  { name: 'movements', labelKey: 'tabs.movements', icon: 'fitness-center' },
  { name: 'plans', labelKey: 'tabs.plans', icon: 'flag' },
] as const;

export default function TabsLayout() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  if (!useProfile().isOnboarded) return <Redirect href="/onboarding" />;
  return (
    <TabBarContext value>
      <View style={styles.container}>
        <Tabs
          screenOptions={{
            headerShown: false,
            tabBarActiveTintColor: colors.accent,
            tabBarInactiveTintColor: colors.muted,
            tabBarLabelPosition: 'below-icon',
            tabBarLabelStyle: typography.tag,
            tabBarAllowFontScaling: false,
            tabBarStyle: [styles.tabBar, { height: TAB_BAR_HEIGHT + bottom }],
          }}
        >
          {TABS.map(({ name, labelKey, icon }) => (
            <Tabs.Screen
              key={name}
              name={name}
              options={{
                title: t(labelKey),
                // The Home tab always opens on Home, where the running session and the pending results are.
                popToTopOnBlur: name === '(home)',
                tabBarAccessibilityLabel: t(labelKey),
                tabBarIcon: ({ focused }) => (
                  <Icon name={icon} size={26} color={focused ? 'accent' : 'muted'} />
                ),
              }}
            />
          ))}
        </Tabs>
      </View>
    </TabBarContext>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, backgroundColor: colors.screen },
  tabBar: {
    width: '100%',
    maxWidth: sizes.columnWidth,
    alignSelf: 'center',
    borderTopColor: colors.border,
    elevation: 0,
  },
});
