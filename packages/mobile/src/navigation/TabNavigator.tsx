import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from "@react-navigation/bottom-tabs";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon, type IconName } from "@/components/Icon";
import { BillsScreen } from "@/features/products/bills/BillsScreen";
import { InvestScreen } from "@/features/products/investments/InvestScreen";
import { ActivityScreen } from "@/features/wallet/activity/ActivityScreen";
import { HomeScreen } from "@/features/wallet/home/HomeScreen";
import type { TabParamList } from "@/routes/wallet";
import { spacing, textVariants, useColors } from "@/theme";

const TAB_BAR_HEIGHT = 62;

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { ...textVariants.tag, fontWeight: "normal" },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: spacing.xs,
        },
      }}
    >
      <Tabs.Screen
        name="Home"
        component={HomeScreen}
        options={createTabOptions("Home", "home", "homeFilled")}
      />
      <Tabs.Screen
        name="Bills"
        component={BillsScreen}
        options={createTabOptions("Pay bills", "flash", "flashFilled")}
      />
      <Tabs.Screen
        name="Invest"
        component={InvestScreen}
        options={createTabOptions("Invest", "pieChart", "pieChartFilled")}
      />
      <Tabs.Screen
        name="Activity"
        component={ActivityScreen}
        options={createTabOptions("Activity", "clock", "clockFilled")}
      />
    </Tabs.Navigator>
  );
}

function createTabOptions(
  title: string,
  icon: IconName,
  activeIcon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? activeIcon : icon}
        size={26}
        color={focused ? "primary" : "textMuted"}
      />
    ),
  };
}
