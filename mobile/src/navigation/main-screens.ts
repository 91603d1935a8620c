import type { ComponentType } from 'react';
import type { IconName } from '../components/pictures/Icon';
import { SettingsScreen } from '../screens/account/SettingsScreen';
import { CertificatesScreen } from '../screens/business/CertificatesScreen';
import { ProjectsScreen } from '../screens/business/ProjectsScreen';
import { HomeScreen } from '../screens/market/HomeScreen';
import { NearbyScreen } from '../screens/market/NearbyScreen';
import { DeskScreen } from '../screens/moderator/DeskScreen';
import { OrdersScreen } from '../screens/orders/OrdersScreen';
import { QrScreen } from '../screens/qr/QrScreen';
import { ScanScreen } from '../screens/qr/ScanScreen';
import { DashboardScreen } from '../screens/seller/DashboardScreen';
import { ProductsScreen } from '../screens/seller/ProductsScreen';
import type { TabName } from './routes';

export const mainScreens: Record<TabName, { component: ComponentType; icon: IconName }> = {
  Home: { component: HomeScreen, icon: 'home' },
  Orders: { component: OrdersScreen, icon: 'package' },
  Settings: { component: SettingsScreen, icon: 'settings' },
  Dashboard: { component: DashboardScreen, icon: 'sun' },
  Products: { component: ProductsScreen, icon: 'tag' },
  Nearby: { component: NearbyScreen, icon: 'map-pin' },
  Scan: { component: ScanScreen, icon: 'maximize' },
  Qr: { component: QrScreen, icon: 'grid' },
  Projects: { component: ProjectsScreen, icon: 'briefcase' },
  Certificates: { component: CertificatesScreen, icon: 'award' },
  Desk: { component: DeskScreen, icon: 'check-square' },
};
