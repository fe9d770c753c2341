import Ionicons from '@expo/vector-icons/Ionicons';
import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/hooks/useTheme';

const TAB_BAR_HEIGHT = 56;

type TabIconName = 'map' | 'albums' | 'restaurant' | 'people' | 'person';

function createTabOptions(title: string, icon: TabIconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ color, focused }) => (
      <Ionicons name={focused ? icon : `${icon}-outline`} size={23} color={color} aria-hidden />
    ),
  };
}

export default function TabLayout(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.secondaryText,
        // At 320 points a label has 54, which holds five kana at this size.
        tabBarLabelStyle: { fontSize: 10.5, lineHeight: 14, fontWeight: '600' },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2 },
      }}
    >
      <Tabs.Screen name="index" options={createTabOptions(t('common.tabs.map'), 'map')} />
      <Tabs.Screen name="feed" options={createTabOptions(t('feed.title'), 'albums')} />
      <Tabs.Screen name="meetups" options={createTabOptions(t('meetup.title'), 'restaurant')} />
      <Tabs.Screen name="crews" options={createTabOptions(t('crew.title'), 'people')} />
      <Tabs.Screen name="profile" options={createTabOptions(t('common.tabs.profile'), 'person')} />
    </Tabs>
  );
}
