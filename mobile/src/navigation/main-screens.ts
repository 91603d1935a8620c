import type { ComponentType } from 'react';
import type { IconName } from '../components/pictures/Icon';
import { SettingsScreen } from '../screens/account/SettingsScreen';
import { HomeScreen } from '../screens/market/HomeScreen';
import { DeskScreen } from '../screens/moderator/DeskScreen';
import { OrdersScreen } from '../screens/orders/OrdersScreen';
import { DashboardScreen } from '../screens/seller/DashboardScreen';
import { ProductsScreen } from '../screens/seller/ProductsScreen';
import type { TabName } from './routes';

export const mainScreens: Record<TabName, { component: ComponentType; icon: IconName }> = {
  Home: { component: HomeScreen, icon: 'home' },
  Orders: { component: OrdersScreen, icon: 'package' },
  Settings: { component: SettingsScreen, icon: 'settings' },
  Dashboard: { component: DashboardScreen, icon: 'sun' },
  Products: { component: ProductsScreen, icon: 'tag' },
  Desk: { component: DeskScreen, icon: 'check-square' },
};
