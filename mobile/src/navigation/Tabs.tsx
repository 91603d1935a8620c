import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Tappable } from '../components/controls/Tappable';
import { Icon } from '../components/pictures/Icon';
import { Text } from '../components/text/Text';
import { themedStyles } from '../theme/styles';
import { radius } from '../theme/theme';
import { useTabNames } from './hooks';
import { mainScreens } from './main-screens';
import type { TabName, TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactNode {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(bar) => <TabBar {...bar} />}>
      {useTabNames().map((name) => (
        <Tab.Screen key={name} name={name} component={mainScreens[name].component} />
      ))}
    </Tab.Navigator>
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {useTabNames().map((name) => (
        <TabButton
          key={name}
          name={name}
          isActive={state.routeNames[state.index] === name}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </View>
  );
}

function TabButton({
  name,
  isActive,
  onPress,
}: {
  name: TabName;
  isActive: boolean;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const tone = isActive ? 'bronze' : 'soft';
  return (
    // VoiceOver gives the role "tab" no trait, and would not say that it can be pressed.
    <Tappable
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      label={t(`tabs.${name}`)}
      aria-selected={isActive}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.lozenge, isActive && styles.activeLozenge]}>
        <Icon name={mainScreens[name].icon} tone={tone} size={21} />
      </View>
      <Text variant="tab" tone={tone} align="center" lines={1}>
        {t(`tabs.${name}`)}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles(({ colours, borderWidth, isHighContrast }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: borderWidth,
    borderColor: colours.gold,
    backgroundColor: colours.card,
  },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', paddingTop: 6, paddingBottom: 4 },
  lozenge: {
    paddingHorizontal: 14,
    paddingVertical: 3,
    borderRadius: radius.button,
    borderWidth,
    borderColor: colours.card,
  },
  activeLozenge: {
    backgroundColor: colours.inset,
    borderColor: isHighContrast ? colours.bronze : colours.cardBorder,
  },
}));
