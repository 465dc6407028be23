import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useApp } from '@/state/hooks';
import { radius, size, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';
import { BottomFade } from './BottomFade';
import { Glass, HAS_GLASS } from './Glass';
import { Icon, type IconName } from './Icon';
import { TabButtonsContext, useBottomEdge } from './ScreenFrame';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Tab {
  /** The route's file name. */
  name: string;
  label: string;
  icon: IconName;
}

interface TabNavigatorProps {
  tabs: readonly Tab[];
  /** Shown in the header of every tab. */
  buttons: ReactNode;
}

export function TabNavigator({ tabs, buttons }: TabNavigatorProps): ReactNode {
  const fadeHeight = useBottomEdge() + size.tabBar;
  return (
    <TabButtonsContext value={buttons}>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={({ state, navigation }) => (
          <>
            <BottomFade height={fadeHeight} />
            <TabBar
              tabs={tabs}
              current={state.routes[state.index]?.name}
              onSelect={(name) => navigation.navigate(name)}
            />
          </>
        )}
      >
        {tabs.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </TabButtonsContext>
  );
}

interface TabBarProps {
  tabs: readonly Tab[];
  current: string | undefined;
  onSelect(name: string): void;
}

function TabBar({ tabs, current, onSelect }: TabBarProps): ReactNode {
  const styles = useStyles();
  const { system } = useApp().services;
  return (
    <View role="tablist" aria-label="Sections" style={[styles.bar, { bottom: useBottomEdge() }]}>
      <Glass radius={radius.panel} />
      {tabs.map(({ name, label, icon }) => (
        <Touchable
          key={name}
          role="tab"
          aria-label={label}
          aria-selected={name === current}
          onPress={() => {
            system.haptic('selection');
            onSelect(name);
          }}
          style={[styles.tab, name === current && styles.current]}
        >
          <Icon name={icon} soft={name !== current} />
          <Text
            variant="small"
            soft={name !== current}
            numberOfLines={1}
            maxFontSizeMultiplier={1.15}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  bar: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    height: size.tabBar,
    padding: 5,
    flexDirection: 'row',
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: theme.cardEdge,
    backgroundColor: HAS_GLASS ? theme.card : theme.floating,
    boxShadow: theme.shadow.floating,
  },
  tab: {
    flexGrow: 1,
    minWidth: size.touch,
    paddingHorizontal: space.xs,
    gap: space.xxs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  current: { backgroundColor: theme.tones.neutral.fill },
}));
