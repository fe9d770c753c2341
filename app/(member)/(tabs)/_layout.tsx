import Ionicons from '@expo/vector-icons/Ionicons';
import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useUnreadChats } from '@/api/chats';
import { sizes } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

type TabIconName = 'map' | 'albums' | 'restaurant' | 'people' | 'person';

export default function TabLayout(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const unreadMeetupCount = useUnreadChats('meetup').length;
  const unreadCrewCount = useUnreadChats('crew').length;

  function createTabOptions(title: string, icon: TabIconName, unreadCount = 0): BottomTabNavigationOptions {
    return {
      title,
      tabBarBadge: unreadCount > 0 ? unreadCount : undefined,
      tabBarAccessibilityLabel: unreadCount > 0 ? t('chat.tabWithUnread', { title }) : title,
      tabBarIcon: ({ color, focused }) => (
        <Ionicons name={focused ? icon : `${icon}-outline`} size={23} color={color} aria-hidden />
      ),
    };
  }

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.secondaryText,
        // At 320 points a label has 54, which holds five kana at this size and no larger.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontSize: 10.5, lineHeight: 14, fontWeight: '600' },
        tabBarBadgeStyle: {
          backgroundColor: colors.accent,
          color: colors.onAccent,
          // The badge has a fixed height and no option to stop its text from scaling.
          fontSize: 12 / fontScale,
          lineHeight: 17 / fontScale,
        },
        tabBarStyle: { height: sizes.tabBar + insets.bottom, paddingTop: 2 },
      }}
    >
      <Tabs.Screen name="index" options={createTabOptions(t('common.tabs.map'), 'map')} />
      <Tabs.Screen name="feed" options={createTabOptions(t('feed.title'), 'albums')} />
      <Tabs.Screen
        name="meetups"
        options={createTabOptions(t('meetup.title'), 'restaurant', unreadMeetupCount)}
      />
      <Tabs.Screen name="crews" options={createTabOptions(t('crew.title'), 'people', unreadCrewCount)} />
      <Tabs.Screen name="profile" options={createTabOptions(t('common.tabs.profile'), 'person')} />
    </Tabs>
  );
}
