import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Queue } from '@yedina/contract/moderation';
import type { Role } from '@yedina/contract/user';

/** A role has some of these as tabs. It reaches the others as ordinary screens. */
export type TabName = 'Home' | 'Orders' | 'Settings' | 'Dashboard' | 'Products' | 'Desk';
export type TabRoutes = Record<TabName, undefined>;

export const tabsByRole: Record<Role, TabName[]> = {
  shopper: ['Home', 'Orders', 'Settings'],
  business: ['Home', 'Orders', 'Settings'],
  artisan: ['Dashboard', 'Products', 'Orders', 'Settings'],
  moderator: ['Desk', 'Home', 'Settings'],
};

export type SellerTask = 'ordersToAnswer' | 'ordersToShip' | 'transfersToConfirm';

export type Routes = TabRoutes & {
  Welcome: undefined;
  RoleChoice: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Inbox: undefined;

  Product: { productId: string };
  Reviews: { productId: string };
  Shop: { shopId: string };

  Cart: undefined;
  Checkout: undefined;
  Placed: { orderIds: string[] };
  /** Pays these orders one after the other. */
  Payment: { orderIds: string[] };
  Order: { orderId: string };
  ReviewForm: { orderId: string; productId: string };

  ShopForm: undefined;
  /** With neither, a new product. */
  ProductForm: { productId?: string; draftId?: string };
  Task: { task: SellerTask };
  Payouts: undefined;
  Refunds: undefined;

  Queue: { queue: Queue };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

/** A screen with its parameters, in a form that can be stored. */
export type Destination = {
  [Name in keyof Routes]: undefined extends Routes[Name]
    ? { name: Name; params?: Routes[Name] }
    : { name: Name; params: Routes[Name] };
}[keyof Routes];
